export const accounts = {
  personal: 'Pribadi',
  switcher: {
    open: 'Ganti akun. Saat ini: {{name}}',
    openWithUpdates: 'Ganti akun. Saat ini: {{name}}. Ada yang menunggu di akun lain',
    title: 'Ganti akun',
    manage: 'Anggota {{name}}',
    waitingCount_one: '{{count}} dokumen perlu tindakan Anda',
    waitingCount_other: '{{count}} dokumen perlu tindakan Anda',
  },
  roles: { owner: 'Pemilik', member: 'Anggota' },
  roleLabel: 'Peran',
  roleDescriptions: {
    owner: 'Melihat semua dokumen yang dikirim organisasi dan mengelola anggotanya.',
    member: 'Mengirim dokumen atas nama organisasi dan hanya melihat dokumennya sendiri.',
  },
  memberCount_one: '{{count}} anggota',
  memberCount_other: '{{count}} anggota',
  invitation: {
    message: {
      owner: '{{inviterName}} mengundang Anda sebagai pemilik',
      member: '{{inviterName}} mengundang Anda sebagai anggota',
    },
    accept: 'Gabung',
    refuse: 'Tolak',
    accepted: 'Anda bergabung dengan {{name}}',
  },
  create: {
    title: 'Buat organisasi',
    message: 'Pisahkan dokumen kerja dari dokumen pribadi, lalu undang rekan Anda.',
    nameLabel: 'Nama organisasi',
    nameRequired: 'Masukkan nama organisasi.',
    submit: 'Buat organisasi',
  },
  rename: {
    title: 'Ubah nama organisasi',
    message: 'Dokumen yang sudah dikirim tetap memakai nama lama.',
  },
  members: {
    title: 'Anggota',
    you: '{{name}} (Anda)',
    invited: 'Diundang',
    removedTitle: 'Anda bukan lagi anggota',
    soloTitle: 'Ajak rekan kerja Anda',
    soloMessage: 'Mereka bergabung setelah menerima undangan Anda di Absah.',
    saveRole: 'Simpan peran',
    roleChanged: 'Peran diubah',
  },
  contact: {
    label: 'Email atau nomor ponsel',
    invalid: 'Masukkan alamat email atau nomor ponsel yang benar.',
  },
  invite: {
    title: 'Undang anggota',
    message: 'Mereka akan mendapat pesan dan bergabung setelah menerimanya.',
    submit: 'Kirim undangan',
    sent: 'Undangan terkirim',
  },
  withdraw: {
    action: 'Tarik undangan untuk {{contact}}',
    title: 'Tarik undangan?',
    message: '{{contact}} tidak akan bisa bergabung lagi.',
    confirm: 'Tarik undangan',
    done: 'Undangan ditarik',
  },
  remove: {
    action: 'Keluarkan dari organisasi',
    title: 'Keluarkan {{name}}?',
    message:
      'Aksesnya langsung dicabut. Dokumen yang menunggu tindakannya terhenti, dan dokumen yang ia kirim beralih ke pemilik.',
    confirm: 'Keluarkan anggota',
    done: '{{name}} dikeluarkan',
  },
  leave: {
    action: 'Keluar dari organisasi',
    title: 'Keluar dari {{name}}?',
    message:
      'Akses Anda ke dokumennya langsung dicabut, dan dokumen yang Anda kirim beralih ke pemilik. Untuk kembali, Anda perlu undangan baru.',
    confirm: 'Keluar',
    done: 'Anda keluar dari {{name}}',
  },
}
