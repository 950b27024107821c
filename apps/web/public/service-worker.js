// The build replaces this file. Until then nothing is cached, so development always shows the newest code.
self.addEventListener("install", () => void self.skipWaiting());
