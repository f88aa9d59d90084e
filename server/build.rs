fn main() {
    // `embed_migrations!` does not track the directory itself.
    println!("cargo:rerun-if-changed=migrations");
}
