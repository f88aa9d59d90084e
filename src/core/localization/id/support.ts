export const support = {
  availability: {
    title: 'Tersedia 24/7',
    message: 'Hubungi kami kapan saja. Petugas kami yang menjawab.',
  },
  unreadCount: '{{count}} baru',
  chat: {
    title: 'Bantuan Absah',
    open: 'Chat dengan kami',
    openDescription: 'Kami kabari begitu ada jawaban',
    emptyTitle: 'Ada yang bisa kami bantu?',
    emptyMessage: 'Ceritakan kendala Anda. Kami tidak pernah meminta PIN atau kode Anda.',
    inputLabel: 'Pesan',
    placeholder: 'Tulis pesan',
    send: 'Kirim',
    sending: 'Mengirim',
    discardTitle: 'Buang pesan Anda?',
    discardMessage: 'Pesan ini belum dikirim.',
  },
  email: {
    open: 'Kirim email',
    subject: 'Bantuan Absah',
    noAppTitle: 'Aplikasi email tidak ditemukan',
    noAppMessage: 'Salin alamat kami, lalu kirim pesan dari email web Anda.',
    copy: 'Salin alamat',
    copied: 'Alamat telah disalin',
  },
  faq: {
    title: 'Pertanyaan umum',
    search: 'Cari pertanyaan',
    emptyTitle: 'Tidak ada pertanyaan yang cocok',
    emptyMessage: 'Coba kata lain, atau hubungi kami.',
  },
}
