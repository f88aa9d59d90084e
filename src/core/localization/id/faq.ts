export const faq = {
  entries: {
    legal: {
      question: 'Apakah tanda tangan saya sah secara hukum?',
      answer:
        'Hukum Indonesia (UU ITE dan PP 71/2019) mengakui tanda tangan elektronik. Setiap tanda tangan di sini dibuat dengan sertifikat atas nama Anda yang terverifikasi, dan perubahan apa pun pada PDF akan terlihat. Tanda tangan tergolong tersertifikasi jika pengelola diakui kementerian: lihat Tentang di Profil.',
    },
    code: {
      question: 'Kode saya belum masuk',
      answer:
        'Periksa folder spam serta alamat atau nomor yang Anda ketik. Anda dapat meminta kode baru setelah 60 detik. Hanya kode terbaru yang berlaku, selama 5 menit.',
    },
    forgotPin: {
      question: 'Saya lupa PIN, atau tanda tangan terkunci',
      answer:
        'Lima kali salah PIN mengunci tanda tangan selama 30 menit, dan makin lama jika terjadi berturut-turut. Untuk membuat PIN baru, pilih “Lupa PIN?” di layar PIN. Anda akan berswafoto, lalu memasukkan kode dari kontak kedua atau menunggu persetujuan petugas.',
    },
    rejected: {
      question: 'Pemeriksaan identitas saya ditolak',
      answer:
        'Foto KTP Anda dalam posisi rata, tajam, dan tanpa pantulan, lalu berswafoto sendirian dengan cahaya merata. Nama dan NIK harus sesuai KTP. Anda punya 3 kesempatan dalam 24 jam, dan dapat meminta petugas memeriksanya kembali.',
    },
    lostPhone: {
      question: 'Ponsel saya hilang atau nomor saya berganti',
      answer:
        'Masuk dengan kontak lain yang terkonfirmasi, lalu keluarkan ponsel yang hilang melalui Profil. Jika tidak ada kontak yang tersisa, daftar lagi dengan NIK yang sama: petugas kami akan memeriksa dan mengembalikan akun Anda.',
    },
    files: {
      question: 'File apa yang dapat saya kirim?',
      answer:
        'PDF hingga 20 MB dan 100 halaman, tanpa kata sandi atau pembatasan. Simpan dahulu file Word atau Excel sebagai PDF.',
    },
    recipients: {
      question: 'Apakah penerima harus punya akun?',
      answer:
        'Ya. Kami mengundang mereka lewat email atau SMS, lalu mereka mendaftar dengan KTP sebelum menandatangani atau meninjau. Pendaftaran bisa lewat aplikasi atau browser.',
    },
    mistake: {
      question: 'Saya salah mengirim file atau penerima',
      answer:
        'Buka dokumennya. Anda dapat memperbaiki kontak penerima yang belum bertindak. Jika filenya salah, batalkan dokumen, pilih “Salin menjadi draf”, lalu “Ganti PDF”: penerima dan kotaknya tetap ada.',
    },
    meterai: {
      question: 'Bisakah saya memakai e-Meterai?',
      answer:
        'Absah tidak menjual e-Meterai. Anda dapat mengunggah PDF yang sudah bermeterai selama meterai itu tidak mengunci filenya, atau membubuhkannya pada PDF setelah ditandatangani.',
    },
    verify: {
      question: 'Bagaimana cara memeriksa PDF bertanda tangan?',
      answer:
        'Buka Verifikasi dan pilih filenya; tidak perlu akun. Bagikan file PDF aslinya, karena hasil cetak, pindaian, atau salinan yang disimpan ulang tidak lagi memuat tanda tangan.',
    },
    expiry: {
      question: 'Apa yang terjadi jika sertifikat saya kedaluwarsa?',
      answer:
        'Sertifikat berlaku satu tahun, dan kami mengingatkan Anda sebelum berakhir. Perbarui dengan swafoto melalui Profil. Dokumen yang sudah Anda tanda tangani tetap sah.',
    },
    offline: {
      question: 'Bisakah Absah dipakai tanpa internet?',
      answer:
        'Di ponsel, Anda dapat membaca daftar dan dokumen yang pernah dibuka. Menandatangani, mengirim, dan menyetujui memerlukan koneksi.',
    },
  },
}
