error-unauthenticated = Sesi Anda telah berakhir. Silakan masuk lagi.
error-registration_required = Selesaikan pendaftaran Anda terlebih dahulu.
error-session_locked = Masukkan PIN Anda untuk melanjutkan.
error-account_access_denied = Anda bukan anggota akun ini.
error-staff_required = Hanya petugas Absah yang dapat membuka halaman ini.
error-already_registered = Anda sudah terdaftar.
error-contact_in_use = Kontak ini sudah dipakai akun Absah. Masuklah dengan kontak tersebut.
error-session_contact_missing = Gunakan { $contact }, yang baru saja Anda konfirmasi.
error-sms_unavailable = Kode belum dapat dikirim lewat SMS. Gunakan alamat email Anda.
error-resend_too_soon = Kode baru saja dikirim. Anda dapat memintanya lagi dalam { $retryAfterSeconds } detik.
error-wrong_code = { $remainingAttemptCount ->
    [0] Kode salah. Minta kode baru.
   *[other] Kode salah. Sisa { $remainingAttemptCount } percobaan.
  }
error-code_expired = Kode ini sudah kedaluwarsa. Minta kode baru.
error-pin_not_set = Buat PIN Anda terlebih dahulu.
error-pin_already_set = Anda sudah memiliki PIN.
error-wrong_pin = PIN salah. Sisa { $remainingAttemptCount } percobaan.
error-pin_locked = Terlalu banyak PIN salah. Coba lagi dalam { $retryAfterHours ->
    [1] { $retryAfterMinutes } menit.
   *[other] sekitar { $retryAfterHours } jam.
  }
error-biometric_secret_invalid = Biometrik tidak aktif di perangkat ini. Masukkan PIN Anda.
error-challenge_expired = Waktu habis. Masukkan PIN Anda lagi untuk mendapat kode baru.
error-too_many_documents = Anda dapat menandatangani paling banyak { $maxDocumentCount } dokumen sekaligus.

notice-otp-sign_in = { $code } adalah kode Absah Anda
    .body = Masukkan kode ini di aplikasi untuk masuk. Kode berlaku 5 menit. Jika Anda tidak memintanya, abaikan pesan ini.
    .sms = { $code } adalah kode masuk Absah Anda. Berlaku 5 menit. Jangan berikan kepada siapa pun.
notice-otp-signing = { $code } adalah kode tanda tangan Anda
    .body = { $documentCount ->
        [1] Masukkan kode ini di aplikasi untuk menandatangani “{ $title }”. Kode berlaku 5 menit.
       *[other] Masukkan kode ini di aplikasi untuk menandatangani { $documentCount } dokumen, dimulai dari “{ $title }”. Kode berlaku 5 menit.
      }
    .sms = { $code } adalah kode Absah untuk menandatangani { $documentCount } dokumen. Berlaku 5 menit. Jangan berikan kepada siapa pun.
lockout-duration = { $hours ->
    [0] { $minutes } menit
   *[other] { $hours } jam
  }
notice-signing-locked = Tanda tangan dikunci selama { lockout-duration }
    .body = PIN Anda salah dimasukkan 5 kali. Jika itu bukan Anda, keluarkan perangkat lain melalui Profil dan hubungi layanan bantuan.
    .sms = Absah: PIN Anda salah dimasukkan 5 kali, sehingga tanda tangan dikunci { lockout-duration }. Bukan Anda? Hubungi layanan bantuan.
notice-sign-in-locked = Seseorang mencoba membuka akun Anda
    .body = Sebuah perangkat baru menerima kode masuk akun Anda, lalu salah memasukkan PIN 5 kali. Perangkat itu tidak berhasil masuk. Jika itu bukan Anda, periksa kontak dan perangkat Anda di Profil.
    .sms = Absah: perangkat baru salah memasukkan PIN akun Anda 5 kali dan tidak berhasil masuk. Bukan Anda? Hubungi layanan bantuan.
notice-pin-changed = PIN Anda telah diubah
    .body = PIN Absah Anda baru saja diubah. Jika itu bukan Anda, segera hubungi layanan bantuan.
    .sms = Absah: PIN Anda baru saja diubah. Bukan Anda? Segera hubungi layanan bantuan.
