alter table payroll_settings
  add holiday text not null default 'FS',
  add unexplained text not null default 'AI',
  add shortfall text not null default 'OM';
