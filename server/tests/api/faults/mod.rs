mod endless_bodies;
mod full_cpu_pool;
mod interrupted_writes;
mod invalid_settings;
mod production_binary;
mod unwritable_store;
