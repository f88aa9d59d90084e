export const staff = {
  title: 'Untuk petugas',
  waitingCount: '{{count}} menunggu',
  inbox: {
    title: 'Kotak masuk bantuan',
    emptyTitle: 'Belum ada pesan',
    emptyMessage: 'Pesan dari pengguna akan muncul di sini.',
  },
  cases: {
    title: 'Tinjauan identitas',
    emptyTitle: 'Tidak ada yang perlu ditinjau',
    emptyMessage: 'Anda akan diberi tahu saat ada kasus baru.',
    types: {
      enrollment: 'Pendaftaran baru',
      renewal: 'Pembaruan sertifikat',
      pin_reset: 'Atur ulang PIN',
      recovery: 'Pemulihan akun',
    },
  },
  case: {
    title: 'Tinjauan identitas',
    closed: 'Kasus ini sudah selesai',
    checkResult: 'Hasil pemeriksaan otomatis',
    recoveryTitle: 'NIK ini sudah memiliki akun',
    recoveryMessage:
      'Jika disetujui, akun {{name}} beserta semua dokumennya diserahkan, dan perangkatnya dikeluarkan.',
    nationalId: 'NIK',
    dateOfBirth: 'Tanggal lahir',
    submittedAt: 'Diajukan',
    images: 'Foto',
    scores: 'Skor',
    reason: 'Alasan',
    reasonRequired: 'Tuliskan alasannya',
    typedNationalId: 'NIK pada kartu',
    typedNationalIdHint: 'NIK tidak dapat dipastikan secara otomatis. Ketik sesuai foto.',
    approve: {
      action: 'Setujui',
      title: 'Setujui {{name}}?',
      message: 'Keputusan dan alasannya dicatat atas nama Anda.',
      done: 'Kasus disetujui',
    },
    reject: {
      action: 'Tolak',
      title: 'Tolak {{name}}?',
      message: 'Pengguna akan membaca alasan Anda, jadi jelaskan apa yang perlu diperbaiki.',
      done: 'Kasus ditolak',
    },
  },
}
