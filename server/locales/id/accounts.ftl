error-owner_required = Hanya pemilik organisasi yang dapat melakukan ini.
error-last_owner = { $organisationName } harus memiliki pemilik. Jadikan anggota lain pemilik terlebih dahulu.
error-already_invited = Kontak ini sudah diundang.
error-already_member = Ini kontak Anda sendiri, dan Anda sudah menjadi anggota.

notice-membership-invitation = { $inviterName } mengundang Anda ke { $organisationName }
    .body = Bergabunglah dengan { $organisationName } di Absah untuk mengirim dan menandatangani dokumennya. Masuk dengan alamat ini, lalu terima undangannya di menu ganti akun.
    .action = Buka Absah
    .sms = Absah: { $inviterName } mengundang Anda bergabung dengan { $organisationName }. Masuk dengan nomor ini untuk menjawab.
