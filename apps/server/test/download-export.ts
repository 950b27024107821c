/** Runs an export's job, and downloads its file. */
export async function downloadExport(server, user, id: string) {
  await server.runJobs();
  const { file } = await user.send("query ($id: Id!) { export(id: $id) { file { name link } } }", { id });
  return { name: file.name, bytes: await user.download(file.link) };
}
