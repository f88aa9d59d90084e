## Refusals

error-consent_required = Kami perlu persetujuan Anda untuk memproses wajah dan KTP Anda.
error-kyc_capture_incomplete = Ada foto yang kurang. Silakan ambil ulang.
error-kyc_image_invalid = Salah satu foto tidak dapat dibuka. Silakan ambil ulang.
error-kyc_image_too_many_pixels = Ada foto yang lebih besar dari { $maxMegapixels } megapiksel. Silakan ambil ulang.
error-kyc_challenge_expired = Waktunya sudah habis. Silakan ambil ulang swafoto.
error-kyc_check_in_progress = Foto terakhir Anda masih kami periksa. Hasilnya akan kami kabarkan.
error-kyc_purpose_not_allowed = Pemeriksaan ini sedang tidak tersedia. Kembali lalu mulai lagi.
error-kyc_attempts_exhausted = Anda sudah memakai 3 kesempatan. Coba lagi dalam sekitar { $retryAfterHours } jam.
error-kyc_review_not_available = Pemeriksaan ini tidak dapat ditinjau lagi. Silakan ambil foto baru.
error-certificate_not_renewable = Sertifikat Anda masih berlaku. Anda dapat memperbaruinya pada 30 hari terakhir.
error-case_already_decided = Kasus ini sudah diputuskan.
error-case_changed = Akun pemilik NIK ini telah berubah. Silakan periksa ulang kasus ini.
error-national_id_differs = NIK ini berbeda dengan yang didaftarkan. Cocokkan lagi dengan KTP, atau tolak kasus ini.
error-pin_reset_step_not_reached = Proses atur ulang PIN ini kedaluwarsa atau belum selesai. Silakan mulai lagi.

## Why a check did not pass: what the user can do, and what staff should look at

kyc-reason-no_face = Wajah Anda tidak terlihat di semua foto. Cari tempat terang dan jaga wajah tetap di dalam bingkai.
    .staff = Wajah tidak ditemukan pada sedikitnya satu swafoto.
kyc-reason-multiple_faces = Terlihat lebih dari satu wajah. Coba lagi tanpa orang lain di samping atau di belakang Anda.
    .staff = Sedikitnya satu swafoto memuat lebih dari satu wajah.
kyc-reason-not_facing_camera = Tatap lurus ke kamera pada foto pertama.
    .staff = Wajah tidak menghadap kamera pada swafoto pertama.
kyc-reason-different_person = Tidak semua swafoto cocok. Lakukan sendiri setiap langkah, dan menolehlah sedikit saja.
    .staff = Swafoto mungkin memuat orang yang berbeda.
kyc-reason-blink_not_detected = Kedipan Anda tidak terlihat. Pejamkan mata dan tahan sampai langkah berikutnya.
    .staff = Kedipan tidak terdeteksi.
kyc-reason-turn_left_not_detected = Anda tidak terlihat menoleh ke kiri. Menolehlah sedikit ke arah bahu kiri, lalu tahan.
    .staff = Tolehan ke kiri tidak terdeteksi.
kyc-reason-turn_right_not_detected = Anda tidak terlihat menoleh ke kanan. Menolehlah sedikit ke arah bahu kanan, lalu tahan.
    .staff = Tolehan ke kanan tidak terdeteksi.
kyc-reason-card_unreadable = KTP Anda tidak terbaca. Letakkan mendatar, penuhi bingkai dengan sisi depannya, dan hindari pantulan cahaya.
    .staff = NIK tidak ditemukan pada foto KTP.
kyc-reason-card_portrait_missing = Pasfoto di KTP Anda tidak terlihat. Pastikan tidak tertutup jari atau pantulan cahaya.
    .staff = Pasfoto tidak ditemukan pada KTP.
kyc-reason-card_portrait_mismatch = Swafoto Anda tidak cocok dengan pasfoto di KTP. Gunakan KTP sendiri, dan lepas kacamata atau masker.
    .staff = Swafoto tidak cocok dengan pasfoto di KTP.
kyc-reason-card_portrait_uncertain = Tim kami sedang mencocokkan swafoto Anda dengan pasfoto di KTP.
    .staff = Kecocokan swafoto dengan pasfoto di KTP belum pasti.
kyc-reason-national_id_unreadable = NIK belum dapat kami pastikan. Periksa NIK yang Anda daftarkan, lalu ambil foto yang tajam tanpa pantulan cahaya.
    .staff = NIK tidak terbaca dengan pasti.
kyc-reason-national_id_mismatch = NIK di KTP berbeda dengan yang Anda daftarkan. Perbaiki data Anda, lalu coba lagi.
    .staff = NIK di KTP berbeda dengan yang didaftarkan.
kyc-reason-name_unreadable = Nama di KTP Anda tidak terbaca. Ambil foto yang tajam tanpa pantulan cahaya.
    .staff = Nama di KTP tidak terbaca.
kyc-reason-name_mismatch = Nama di KTP berbeda dengan yang Anda daftarkan. Tulis nama persis seperti di KTP.
    .staff = Nama di KTP berbeda dengan yang didaftarkan.
kyc-reason-enrolled_face_mismatch = Swafoto Anda tidak cocok dengan wajah yang pernah kami verifikasi. Coba lagi di tempat terang, dan siapkan KTP Anda.
    .staff = Swafoto tidak cocok dengan wajah yang pernah diverifikasi.
kyc-reason-enrolled_face_uncertain = Tim kami sedang memeriksa swafoto Anda.
    .staff = Kecocokan dengan wajah yang pernah diverifikasi belum pasti. Jika tidak ada foto KTP, penolakan membuat percobaan berikutnya meminta KTP.
kyc-reason-check_failed = Terjadi kendala di pihak kami. Silakan coba lagi; kesempatan Anda tidak berkurang.
kyc-reason-image_unreadable = Salah satu foto rusak saat dikirim. Silakan coba lagi; kesempatan Anda tidak berkurang.
kyc-reason-already_registered = NIK ini sudah terverifikasi pada sebuah akun. Tim kami sedang memeriksa apakah akun itu dapat dipulihkan untuk Anda.
    .staff = NIK ini sudah terverifikasi. Jika disetujui, akun itu diberikan kepada orang ini, dan kontak serta perangkat lamanya dihapus.
kyc-reason-no_enrolled_face = Tim kami sedang memeriksa swafoto dan KTP Anda.
    .staff = Tidak ada wajah terdahulu sebagai pembanding. Cocokkan swafoto dan data dengan KTP.
kyc-reason-no_second_contact = Wajah Anda cocok. Karena akun Anda tidak punya kontak kedua, tim kami yang akan mengonfirmasi.
    .staff = Wajah cocok, tetapi akun tidak punya kontak kedua untuk menerima kode.
kyc-reason-pin_was_reset = Anda membuat PIN baru, jadi kami perlu foto baru.
kyc-reason-rejected_by_staff = Tim kami belum dapat memastikan identitas Anda: { $reason }

kyc-reason-review_requested = Tim kami sedang memeriksa foto Anda.
    .staff = Pengguna meminta pemeriksaan ulang oleh petugas. Cocokkan sendiri nama dengan KTP: nama bisa saja diubah setelah pemeriksaan.

## Staff review

kyc-image-card = KTP
kyc-image-neutral = Menghadap kamera
kyc-image-blink = Berkedip
kyc-image-turn_left = Menoleh ke kiri
kyc-image-turn_right = Menoleh ke kanan

kyc-score-card_portrait_distance = Jarak ke pasfoto KTP (makin kecil makin mirip)
kyc-score-enrolled_face_distance = Jarak ke wajah terverifikasi (makin kecil makin mirip)
kyc-score-national_id_confidence = Keyakinan pembacaan NIK (0 sampai 1)
kyc-score-name_edit_count = Huruf yang berbeda pada nama

## Notices

kyc-approved-enrollment = Identitas Anda terverifikasi
    .body = Sertifikat Anda sudah siap. Sekarang Anda dapat menandatangani dan mengirim dokumen.
    .sms = Absah: identitas Anda terverifikasi. Anda sudah dapat menandatangani dokumen.
    .action = Buka Absah
kyc-approved-renewal = Sertifikat Anda telah diperbarui
    .body = Sertifikat baru Anda sudah siap. Jika bukan Anda yang memperbaruinya, cabut sertifikat itu di profil dan hubungi layanan bantuan.
    .sms = Absah: sertifikat Anda telah diperbarui. Bukan Anda? Hubungi layanan bantuan.
    .action = Buka Absah
kyc-approved-pin_reset = Permintaan atur ulang PIN disetujui
    .body = Buka Absah dalam 24 jam di perangkat yang memintanya, lalu buat PIN baru. Jika bukan Anda yang meminta, keluarkan perangkat itu lewat profil dan hubungi layanan bantuan.
    .sms = Absah: atur ulang PIN disetujui. Buat PIN baru dalam 24 jam. Bukan Anda? Hubungi layanan bantuan.
    .action = Buka Absah
kyc-rejected = Identitas Anda belum dapat diverifikasi
    .body = { $reason }
    .sms = Absah: identitas Anda belum dapat diverifikasi. Buka aplikasi untuk melihat alasannya.
    .action = Buka Absah
kyc-case-waiting = Ada pemeriksaan identitas yang perlu ditinjau
    .body = Sebuah kasus menunggu di antrean tinjauan.
    .sms = Absah: ada pemeriksaan identitas yang menunggu tinjauan.
    .action = Buka Absah
kyc-recovery-requested = Ada yang meminta pemulihan akun Anda
    .body = Sebuah pendaftaran baru memakai NIK Anda, dan tim kami sedang meninjaunya. Jika bukan Anda, segera hubungi layanan bantuan.
    .sms = Absah: ada yang mendaftar dengan NIK Anda. Bukan Anda? Segera hubungi layanan bantuan.
kyc-recovery-contact-removed = Akun Anda memakai kontak baru
    .body = Setelah pemeriksaan identitas, tim kami memulihkan akun Anda ke kontak baru. Alamat ini tidak dapat lagi dipakai untuk masuk. Jika bukan Anda, segera hubungi layanan bantuan.
    .sms = Absah: akun Anda dipulihkan ke kontak baru. Bukan Anda? Segera hubungi layanan bantuan.
kyc-recovery-approved = Akun Anda telah dipulihkan
    .body = Masuk kembali dengan kontak ini dan PIN yang Anda buat. Dokumen Anda ada di sana.
    .sms = Absah: akun Anda telah dipulihkan. Masuk kembali dengan PIN yang Anda buat.
    .action = Buka Absah
pin-reset-code = { $code } adalah kode untuk mengatur ulang PIN Anda
    .body = Masukkan kode ini di Absah dalam 5 menit. Jangan bagikan kepada siapa pun. Jika Anda tidak meminta atur ulang PIN, hubungi layanan bantuan.
    .sms = { $code } adalah kode untuk mengatur ulang PIN Absah Anda. Jangan bagikan kepada siapa pun.
pin-reset-completed = PIN Anda telah diatur ulang
    .body = Perangkat Anda yang lain telah dikeluarkan. Jika bukan Anda yang melakukannya, segera hubungi layanan bantuan.
    .sms = Absah: PIN Anda telah diatur ulang. Bukan Anda? Segera hubungi layanan bantuan.
pin-reset-contact-removed = Alamat ini dihapus dari akun Anda
    .body = PIN Anda diatur ulang dengan kode yang dikirim ke kontak lain. Tambahkan lagi alamat ini di Profil, atau daftar dengan alamat ini, untuk mendapatkan kembali dokumen yang dikirim ke sini. Jika itu bukan Anda, hubungi layanan bantuan.
    .sms = Absah: PIN Anda diatur ulang lewat kontak lain, jadi nomor ini dihapus. Tambahkan lagi di Profil. Bukan Anda? Hubungi layanan bantuan.
