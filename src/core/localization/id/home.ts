export const home = {
  title: 'Dokumen',
  newDocument: 'Dokumen baru',
  draftOptions: 'Opsi untuk {{title}}',
  filtersLabel: 'Saring dokumen',
  filters: {
    need_action: 'Perlu tindakan',
    waiting: 'Menunggu',
    completed: 'Selesai',
    drafts: 'Draf',
    declined: 'Ditolak',
  },
  search: {
    open: 'Cari dokumen',
    close: 'Tutup pencarian',
    clear: 'Hapus pencarian',
    placeholder: 'Judul atau nama',
    emptyTitle: 'Tidak ditemukan',
    emptyMessage: 'Tidak ada judul atau nama di akun ini yang cocok dengan “{{query}}”.',
  },
  firstDocument: {
    title: 'Belum ada dokumen',
    message: 'Unggah PDF, pilih penanda tangannya, lalu pantau setiap langkah di sini.',
    action: 'Buat dokumen pertama',
  },
  empty: {
    need_action: {
      title: 'Semua sudah beres',
      message: 'Dokumen muncul di sini saat giliran Anda menandatangani atau meninjau.',
    },
    waiting: {
      title: 'Tidak ada yang ditunggu',
      message: 'Pantau dokumen di sini selagi pihak lain menandatangani atau meninjaunya.',
    },
    completed: {
      title: 'Belum ada yang selesai',
      message: 'Setelah semua pihak menandatangani, unduh PDF-nya di sini.',
    },
    drafts: {
      title: 'Tidak ada draf',
      message: 'Dokumen yang belum Anda kirim tersimpan di sini, siap dilanjutkan.',
    },
    declined: {
      title: 'Tidak ada yang ditolak',
      message: 'Dokumen yang ditolak, dibatalkan, atau lewat tenggat tersimpan di sini.',
    },
  },
  showFilter: 'Lihat “{{filter}}”',
  loadMore: 'Muat lagi',
  identity: {
    none: {
      title: 'Verifikasi identitas Anda',
      message:
        'Sekitar satu menit dengan KTP dan swafoto, lalu Anda bisa menandatangani dan mengirim.',
      action: 'Verifikasi sekarang',
    },
    pending: {
      title: 'Identitas Anda sedang diperiksa',
      message: 'Anda bisa menandatangani dan mengirim begitu pemeriksaan selesai.',
      action: 'Lihat status',
    },
    rejected: {
      title: 'Identitas Anda belum terverifikasi',
      message: 'Identitas perlu terverifikasi untuk menandatangani dan mengirim.',
      action: 'Lihat alasan dan coba lagi',
    },
    expiring: {
      title: 'Sertifikat Anda berakhir {{date}}',
      message: 'Perbarui dengan swafoto singkat agar tetap bisa menandatangani.',
      action: 'Perbarui sertifikat',
    },
    expired: {
      title: 'Sertifikat Anda kedaluwarsa',
      message: 'Perbarui dengan swafoto singkat untuk kembali menandatangani dan mengirim.',
      action: 'Perbarui sertifikat',
    },
    revoked: {
      title: 'Sertifikat Anda telah dicabut',
      message:
        'Dapatkan yang baru dengan swafoto singkat untuk kembali menandatangani dan mengirim.',
      action: 'Perbarui sertifikat',
    },
  },
  selection: {
    start: 'Pilih',
    startLabel: 'Pilih dokumen untuk ditandatangani sekaligus',
    cancel: 'Batal memilih',
    title_one: '{{count}} dipilih',
    title_other: '{{count}} dipilih',
    selectAll: 'Pilih semua',
    clear: 'Kosongkan',
    hint: 'Pilih dokumen yang akan ditandatangani',
    limit: 'Anda dapat menandatangani hingga {{limit}} dokumen sekaligus.',
    sign_one: 'Tanda tangani {{count}} dokumen',
    sign_other: 'Tanda tangani {{count}} dokumen',
    signNone: 'Tanda tangani',
  },
}
