error-not_a_pdf = File ini bukan PDF. Simpan atau ekspor sebagai PDF, lalu coba lagi.
error-too_many_pages = PDF ini berisi lebih dari { $maxPageCount } halaman. Bagi menjadi beberapa dokumen yang lebih pendek.
error-too_many_signatures = PDF ini berisi lebih dari { $maxSignatureCount } tanda tangan, melebihi batas yang diterima Absah.
error-pdf_too_complex = PDF ini terlalu rumit untuk diproses. Jika belum ditandatangani, buka file, pilih Cetak, lalu Simpan sebagai PDF, dan gunakan salinan itu.
error-pdf_password_protected = PDF ini dilindungi kata sandi. Gunakan salinan tanpa kata sandi.
error-pdf_restricted = PDF ini dapat dibuka tanpa kata sandi, tetapi dienkripsi pembuatnya untuk membatasi perubahan. Untuk menandatanganinya, buka file, pilih Cetak, lalu Simpan sebagai PDF, dan gunakan salinan itu.
error-pdf_damaged = PDF ini rusak. Unduh atau ekspor ulang, lalu coba salinan yang baru.
error-pdf_certified = PDF ini telah disertifikasi pembuatnya, dan tanda tangan baru dapat membatalkan sertifikasi itu. Mintalah salinan yang belum disertifikasi.
error-pdf_locked = PDF ini dikunci oleh tanda tangan sebelumnya, dan tanda tangan baru akan membatalkannya. Mintalah salinan yang tidak dikunci.
error-pdf_tampered = PDF ini diubah setelah ditandatangani, sehingga tanda tangannya tidak lagi sah. Mintalah dokumen aslinya.

verification-damaged_when_signed = File sudah rusak saat ditandatangani, sehingga isinya tidak dapat dipastikan.
verification-unsupported_algorithm = Ada tanda tangan dengan format atau algoritme yang tidak dapat diperiksa Absah.
verification-certificate_revoked = Sertifikat salah satu penanda tangan telah dicabut, dan tidak ada bukti bahwa tanda tangan dibuat sebelum itu.
verification-certificate_expired = Sertifikat salah satu penanda tangan tidak berlaku pada tanggal penandatanganan.
verification-weak_algorithm = Ada tanda tangan yang memakai algoritme lama, seperti SHA-1, yang tidak lagi dianggap aman.
verification-certificate_expired_since = Sertifikat salah satu penanda tangan sudah kedaluwarsa, dan tidak ada penanda waktu tepercaya yang membuktikan bahwa tanda tangan dibuat sebelum itu.
verification-no_revocation_data = File ini tidak menunjukkan apakah sertifikat salah satu penanda tangan pernah dicabut.
