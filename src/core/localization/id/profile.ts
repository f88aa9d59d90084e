export const profile = {
  changePin: 'Ubah PIN',
  language: 'Bahasa',
  appearance: {
    title: 'Tampilan',
    system: 'Ikuti sistem',
    light: 'Terang',
    dark: 'Gelap',
  },
  biometrics: {
    title: 'Biometrik',
    no_hardware: 'Tidak tersedia di perangkat ini',
    not_enrolled: 'Tambahkan sidik jari atau wajah di pengaturan perangkat terlebih dahulu',
  },
  certificate: {
    title: 'Sertifikat digital',
    nationalId: 'NIK {{nationalId}}',
    serial: 'Nomor seri',
    validity: 'Masa berlaku',
    revokedOn: 'Dicabut pada',
    notIssued: 'Sertifikat Anda diterbitkan setelah identitas Anda terverifikasi.',
    status: {
      none: 'Belum terbit',
      pending: 'Diproses',
      active: 'Aktif',
      expiring: 'Segera berakhir',
      expired: 'Kedaluwarsa',
      revoked: 'Dicabut',
    },
    identity: {
      none: 'Belum terverifikasi',
      pending: 'Sedang diperiksa',
      verified: 'Terverifikasi',
      rejected: 'Ditolak',
    },
  },
  signature: {
    label: 'Tanda tangan Anda',
    redraw: 'Ganti',
    add: 'Buat tanda tangan Anda',
    addDescription: 'Gambar atau ketik sekali, pakai di semua dokumen',
  },
  revoke: {
    title: 'Cabut sertifikat',
    warningTitle: 'Tindakan ini tidak dapat dibatalkan',
    warning:
      'Kunci tanda tangan Anda langsung dimusnahkan. Dokumen yang sudah Anda tanda tangani tetap sah. Untuk menandatangani atau mengirim lagi, Anda memerlukan sertifikat baru melalui pemeriksaan swafoto.',
    reasonTitle: 'Mengapa Anda mencabutnya?',
    reasonRequired: 'Pilih alasan',
    reasons: {
      key_compromise: 'PIN atau perangkat saya mungkin dikuasai orang lain',
      affiliation_changed: 'Data diri saya berubah',
      cessation_of_operation: 'Saya tidak lagi memerlukannya',
      unspecified: 'Alasan lain',
    },
    pinDescription: 'untuk mencabut sertifikat Anda',
    done: 'Sertifikat telah dicabut',
  },
  contacts: {
    title: 'Email dan ponsel',
    description:
      'Anda dapat masuk dengan kontak mana pun yang terkonfirmasi, dan dokumen yang dikirim ke kontak itu akan tiba di sini.',
    add: 'Tambah kontak',
    verified: 'Terkonfirmasi',
    unverified: 'Belum dikonfirmasi',
    verify: 'Konfirmasi dengan kode',
    remove: 'Hapus',
    removeLabel: 'Hapus {{contact}}',
    removeTitle: 'Hapus {{contact}}?',
    removeMessage:
      'Kontak ini tidak dapat lagi dipakai untuk masuk atau menerima dokumen Anda. Perangkat lain yang masuk dengannya akan dikeluarkan.',
    pinDescription: 'untuk menghapus {{contact}}',
    removed: 'Kontak telah dihapus',
  },
  devices: {
    title: 'Perangkat yang masuk',
    description: 'Keluarkan perangkat yang tidak Anda kenali atau tidak lagi Anda pegang.',
    unknown: 'Perangkat tidak dikenal',
    current: 'Perangkat ini',
    lastSeen: 'Terakhir aktif {{time}}',
    signOut: 'Keluarkan',
    signOutLabel: 'Keluarkan {{name}}',
    signOutTitle: 'Keluarkan {{name}}?',
    signOutMessage:
      'Aksesnya langsung berakhir, dan dokumen yang tersimpan di sana dihapus saat perangkat itu terhubung kembali.',
    signedOut: 'Perangkat telah dikeluarkan',
  },
  privacy: {
    title: 'Privasi dan data saya',
    storedTitle: 'Data yang disimpan Absah',
    stored: {
      identity: {
        title: 'Identitas Anda',
        description:
          'Nama, tanggal lahir, dan kontak Anda. NIK hanya disimpan dalam bentuk tersamar.',
      },
      face: {
        title: 'Wajah Anda',
        description:
          'Data ukuran wajah yang terenkripsi, untuk pembaruan sertifikat dan atur ulang PIN. Foto dihapus saat disetujui, atau 7 hari setelah ditolak.',
      },
      documents: {
        title: 'Dokumen Anda',
        description: 'Disimpan terenkripsi, untuk Anda dan pihak yang terlibat.',
      },
      audit: {
        title: 'Aktivitas Anda',
        description: 'Waktu dan alamat IP setiap tindakan, serta lokasi jika Anda mengizinkannya.',
      },
    },
    rightsTitle: 'Hak Anda menurut UU PDP 27/2022',
    export: 'Ekspor data saya',
    exportDescription: 'Satu file berisi data Anda. Unduh PDF dari masing-masing dokumen.',
    exported: 'Data Anda telah disimpan',
  },
  deletion: {
    title: 'Hapus akun saya',
    action: 'Hapus akun',
    warningTitle: 'Tindakan ini tidak dapat dibatalkan',
    warning:
      'Unduh dahulu PDF bertanda tangan yang Anda perlukan. Anda tidak dapat membukanya lagi di sini.',
    erased: 'Yang dihapus',
    kept: 'Yang tetap disimpan sebagai bukti',
    items: {
      profile: {
        title: 'Profil Anda',
        description:
          'Data identitas, data wajah, kontak, tanda tangan, chat bantuan, serta alamat IP dan lokasi Anda.',
      },
      certificate: {
        title: 'Kunci tanda tangan Anda',
        description: 'Sertifikat Anda dicabut dan kuncinya dimusnahkan.',
      },
      openDocuments: {
        title: 'Draf dan permintaan yang berjalan',
        description: 'Draf dihapus, dan Anda mundur dari dokumen yang sedang berjalan.',
      },
      signedDocuments: {
        title: 'Dokumen yang Anda kirim atau tanda tangani',
        description:
          'Pihak lain tetap menyimpannya, beserta nama, tanda tangan, dan kontak yang mereka gunakan. Tanda tangan Anda tetap sah.',
      },
      records: {
        title: 'Jejak audit dan catatan sertifikat',
        description:
          'Siapa melakukan apa dan kapan, hasil pemeriksaan identitas Anda, serta sertifikat atas nama Anda.',
      },
    },
    pinDescription: 'untuk menghapus akun Anda selamanya',
    done: 'Akun Anda telah dihapus',
  },
  about: {
    title: 'Tentang',
    tagline: 'Setiap tanda tangan membawa sertifikat dan identitas terverifikasi Anda sendiri.',
    operator: 'Dikelola oleh',
    issuer: 'Penerbit sertifikat Anda',
    supportEmail: 'Bantuan',
    accreditations: 'Akreditasi pengelola',
    version: 'Versi layanan {{version}}',
  },
}
