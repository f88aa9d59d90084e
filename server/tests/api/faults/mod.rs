mod endless_bodies;
mod interrupted_writes;
mod production_binary;
mod unwritable_store;
