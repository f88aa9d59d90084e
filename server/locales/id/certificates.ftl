error-identity_not_verified = Verifikasi identitas Anda terlebih dahulu.
error-certificate_expired = Sertifikat Anda telah kedaluwarsa. Perbarui dengan swafoto singkat.
error-certificate_revoked = Sertifikat Anda telah dicabut. Dapatkan yang baru dengan swafoto singkat.

notice-certificate-expiring = Sertifikat Anda berakhir dalam { $dayCount } hari
    .body = Perbarui di Profil dengan swafoto singkat agar Anda tetap bisa menandatangani dan mengirim dokumen. Dokumen yang sudah Anda tanda tangani tetap sah.
    .sms = Absah: sertifikat Anda berakhir dalam { $dayCount } hari. Perbarui di Profil agar tetap bisa menandatangani.
    .action = Buka Absah
notice-certificate-revoked = Sertifikat Anda telah dicabut
    .body = Sertifikat { $serial } tidak dapat dipakai lagi untuk menandatangani, dan kuncinya telah dihapus. Untuk menandatangani lagi, dapatkan sertifikat baru di Profil. Jika Anda tidak memintanya, hubungi layanan bantuan.
    .sms = Absah: sertifikat Anda telah dicabut. Dapatkan yang baru di Profil. Tidak memintanya? Hubungi layanan bantuan.
notice-authority-expiry = Otoritas sertifikat memerlukan tindakan operator
    .body = Teruskan pesan ini kepada pengelola server Absah. Pesan ini dikirim setiap hari sampai ditangani.
