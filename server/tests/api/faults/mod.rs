mod endless_bodies;
mod interrupted_writes;
mod invalid_settings;
mod production_binary;
mod unwritable_store;
