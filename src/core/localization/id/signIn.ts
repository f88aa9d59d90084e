export const signIn = {
  welcome: {
    title: 'Teken sekali.\nBuktikan kapan pun.',
    description: 'Setiap tanda tangan memuat sertifikat dan identitas terverifikasi milik Anda.',
    contactLabel: 'Nomor ponsel atau email',
    sendCode: 'Kirim kode',
    verify: 'Verifikasi dokumen tanpa akun',
    switchLanguage: 'Switch to English',
  },
  invalidContact: 'Masukkan nomor ponsel seperti 0812\u00A03456\u00A07890, atau alamat email.',
  codeHeader: 'Masuk',
  invitation: {
    header: 'Undangan',
    title: '{{name}} mengirimi Anda dokumen',
    useInvitedContact: 'Masukkan {{contact}} untuk membukanya.',
    haveAccount: 'Saya sudah punya akun',
    useOwnContact:
      'Masuk seperti biasa. Setelah itu Anda dapat menambahkan {{contact}} ke akun Anda.',
    signInToOpen: 'Masuk untuk membuka dokumen Anda.',
    otherContact:
      'Dokumen dikirim ke {{contact}}, yang belum ada di akun Anda. Tambahkan untuk membukanya.',
    addContact: 'Tambahkan kontak ini',
    notMine: 'Itu bukan kontak saya',
    invalidTitle: 'Tautan tidak berlaku',
    invalid: 'Tautan undangan ini sudah tidak berlaku. Minta tautan baru kepada pengirim.',
  },
  addContact: {
    header: 'Tambah kontak',
    description:
      'Kontak ini dapat dipakai untuk masuk dan menerima dokumen. Kami kirim kode ke sana lebih dulu.',
    invitedDescription:
      'Masukkan {{contact}} selengkapnya. Kami kirim kode untuk memastikan itu milik Anda.',
    pinDescription: 'untuk menambahkan {{contact}}',
    added: '{{contact}} ditambahkan',
  },
}
