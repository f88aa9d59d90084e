mail-footer = Absah tidak pernah meminta PIN atau kode Anda melalui telepon, chat, atau email.

error-internal_error = Terjadi kesalahan di sistem kami. Silakan coba lagi.
error-invalid_request = Permintaan tidak dapat diproses. Perbarui aplikasi, lalu coba lagi.
error-not_found = Data tidak ditemukan, atau Anda tidak lagi memiliki akses.
error-request_too_large = Data ini terlalu besar untuk dikirim.
error-file_too_large = Ukuran file melebihi { $maxMegabytes } MB. Pilih file yang lebih kecil.
error-upload_timed_out = Unggahan terlalu lama. Periksa koneksi Anda, lalu coba lagi.
error-too_many_requests = Terlalu banyak permintaan. Coba lagi dalam { $retryAfterMinutes } menit.
error-too_many_downloads = Sudah ada { $limit } unduhan yang sedang berjalan. Coba lagi setelah salah satunya selesai.
error-server_busy = Layanan sedang sibuk. Coba lagi sebentar lagi.

error-text_required = Bagian ini wajib diisi.
error-text_too_long = Gunakan paling banyak { $maxLength } karakter.
error-invalid_contact = Masukkan nomor ponsel atau alamat email.
error-invalid_email = Alamat email ini tampaknya keliru. Periksa kembali ketikan Anda.
error-invalid_phone = Nomor ponsel ini tampaknya keliru. Contoh: 0812 3456 7890.
error-landline_not_supported = Telepon rumah tidak dapat menerima kode. Gunakan nomor ponsel.
error-invalid_name = Masukkan nama sesuai KTP Anda.
error-invalid_national_id = NIK terdiri dari 16 angka.
error-invalid_date_of_birth = Periksa kembali tanggal lahir Anda.
error-invalid_pin = PIN terdiri dari 6 angka.
error-trivial_pin = PIN ini terlalu mudah ditebak. Hindari angka berurutan atau berulang.
error-invalid_code = Kode terdiri dari 6 angka.
