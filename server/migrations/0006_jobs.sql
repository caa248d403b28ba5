create table job_queue_pauses (
    queue text primary key,
    paused_until timestamptz not null
);
