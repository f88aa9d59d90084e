export const identity = {
  title: 'Verifikasi identitas',
  consent: {
    enrollment: {
      title: 'Verifikasi identitas',
      description:
        'Hanya sekitar satu menit. Setelah itu Anda mendapat sertifikat untuk menandatangani.',
    },
    renewal: {
      title: 'Perbarui sertifikat',
      description: 'Swafoto baru memastikan bahwa ini masih Anda. Tidak sampai satu menit.',
    },
    pin_reset: {
      title: 'Buktikan ini Anda',
      description:
        'Kami mencocokkan swafoto baru dengan wajah yang Anda verifikasi saat mendaftar.',
    },
    items: {
      card: {
        title: 'Foto KTP Anda',
        description: 'KTP asli, bukan fotokopi atau tampilan layar.',
      },
      selfie: {
        title: 'Ambil swafoto',
        description: 'Pejamkan mata dan tolehkan kepala saat diminta.',
      },
      certificate: {
        title: 'Terima sertifikat baru',
        description: 'Dokumen yang sudah Anda tanda tangani tidak berubah.',
      },
      privacy: {
        title: 'Foto Anda akan dihapus',
        description:
          'Saat disetujui, atau 7 hari setelah ditolak. Kami menyimpan data ukuran wajah yang terenkripsi untuk mengenali Anda kelak.',
      },
    },
    agreement:
      'Saya setuju Absah memproses KTP dan data biometrik wajah saya untuk memverifikasi identitas saya.',
    start: 'Mulai',
  },
  cameraDenied: {
    title: 'Absah memerlukan kamera',
    reason: 'Sertifikat hanya dapat diterbitkan setelah kami melihat KTP dan wajah Anda.',
    phoneHint: 'Izinkan kamera di Pengaturan, lalu coba lagi.',
    browserHint: 'Sambungkan kamera dan izinkan di pengaturan situs browser Anda, lalu coba lagi.',
    openSettings: 'Buka Pengaturan',
  },
  cameraFailed: 'Kamera tidak merespons. Tutup aplikasi lain yang memakainya, lalu coba lagi.',
  card: {
    step: 'Langkah 1 dari 2 · KTP',
    title: 'Paskan KTP di dalam bingkai',
    hint: 'Letakkan mendatar di tempat terang, tanpa pantulan dan tidak tertutup jari.',
    capture: 'Ambil foto',
    photo: 'Foto KTP Anda',
    reviewTitle: 'Semua angka terbaca?',
    reviewHint: 'NIK, nama, dan pasfoto Anda harus tampak jelas.',
    use: 'Pakai foto ini',
    retake: 'Foto ulang',
  },
  liveness: {
    step: 'Langkah 2 dari 2 · Swafoto',
    onlyStep: 'Swafoto',
    start: 'Saya siap',
    next: 'Nanti',
    retention: 'Swafoto Anda dihapus setelah pemeriksaan.',
    prompts: {
      ready: {
        title: 'Paskan wajah di oval',
        hint: 'Cari cahaya terang, lepas kacamata, lalu ikuti tiga gerakan.',
      },
      neutral: { title: 'Lihat lurus ke depan', hint: 'Buka mata dan jangan bergerak' },
      blink: {
        title: 'Berkedip perlahan',
        hint: 'Pejamkan mata selama tiga hitungan',
        short: 'Kedip',
      },
      turn_left: { title: 'Menoleh ke kiri', hint: 'Sedikit saja, lalu tahan', short: 'Kiri' },
      turn_right: { title: 'Menoleh ke kanan', hint: 'Sedikit saja, lalu tahan', short: 'Kanan' },
    },
  },
  upload: {
    title: 'Mengirim foto Anda',
    hint: 'Biarkan Absah terbuka sebentar.',
    progress: 'Mengunggah',
    failedTitle: 'Foto Anda belum terkirim',
    interrupted:
      'Fotonya masih ada, dan jatah percobaan tidak berkurang. Periksa koneksi lalu coba lagi.',
    restart: 'Ambil swafoto baru',
  },
  result: {
    pending: {
      status: 'Menunggu',
      title: 'Foto Anda sedang diperiksa',
      message: 'Biasanya hanya beberapa detik. Anda boleh melanjutkan: hasilnya kami kabarkan.',
    },
    staff_review: {
      status: 'Menunggu',
      title: 'Petugas sedang memeriksa',
      message: 'Tim kami yang memutuskan pemeriksaan Anda. Hasilnya akan kami kabarkan.',
    },
    verified: {
      status: 'Terverifikasi',
      title: 'Sertifikat Anda siap',
      message:
        'Anda dapat menandatangani dan mengirim dokumen. Sertifikat berlaku sampai {{date}}.',
    },
    rejected: {
      status: 'Ditolak',
      title: 'Verifikasi belum berhasil',
      message: 'Coba lagi di tempat terang, dengan KTP asli Anda.',
    },
    attemptsLeft_one: 'Sisa {{count}} percobaan dalam 24 jam ini',
    attemptsLeft_other: 'Sisa {{count}} percobaan dalam 24 jam ini',
    nextAttempt: 'Percobaan habis. Berikutnya: {{time}}',
    editRegistration: 'Perbaiki nama atau NIK saya',
    requestReview: 'Minta petugas memeriksa',
    setPin: 'Lanjut: atur PIN',
  },
}
