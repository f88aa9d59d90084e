## Refusals

error-action_not_allowed = Anda tidak dapat melakukan itu pada dokumen ini.
error-not_your_turn = Belum giliran Anda. Kami akan mengabari Anda saat gilirannya tiba.
error-step_blocked = Langkah ini tertunda sampai pengirim memperbarui penerimanya.
error-document_already_sent = Dokumen ini sudah dikirim, jadi tidak dapat diubah lagi.
error-document_not_sent = Dokumen ini belum dikirim.
error-document_closed = Proses dokumen ini sudah berakhir.
error-document_changed = Dokumen berubah
error-recipient_already_acted = Penerima ini sudah menanggapi, jadi kontaknya tidak dapat diubah.
error-reminded_recently = Anda dapat mengirim satu pengingat per hari.
error-hash_mismatch = File rusak saat dikirim. Silakan unggah lagi.
error-too_many_recipients = Satu dokumen dapat memiliki paling banyak { $limit } penerima.
error-duplicate_recipient = { $contact } sudah menjadi penerima.
error-too_many_fields = Dokumen ini dapat memiliki paling banyak { $limit } kotak.
error-field_without_signer = Setiap kotak harus dimiliki oleh penanda tangan dokumen ini.
error-field_outside_page = Ada kotak di luar halaman. Geser ke dalam halaman.
error-field_too_small = Ada kotak yang terlalu kecil. Silakan perbesar.
error-field_too_large = Ada kotak yang memenuhi lebih dari seperempat halaman { $pageNumber }. PDF ini sudah ditandatangani, sehingga hal itu dianggap mengubahnya. Silakan perkecil kotaknya.
error-field_covers_signed_content = Ada kotak di halaman { $pageNumber } yang menutupi tanda tangan sebelumnya atau kolom yang sudah terisi. Hal itu dianggap mengubah PDF yang sudah ditandatangani. Geser kotaknya ke tempat kosong.
error-signer_required = Tambahkan setidaknya satu penanda tangan.
error-signature_field_required = Letakkan kotak tanda tangan untuk { $contact }.
error-signature_image_required = Gambar atau ketik tanda tangan Anda terlebih dahulu.
error-deadline_in_past = Tenggat sudah lewat. Pilih tenggat baru, atau hapus tenggatnya.
error-note_too_short = Tulis catatan minimal { $limit } karakter.
error-reason_required = Beri tahu pengirim alasan Anda menolak.

## Notifications. $sender and $person are names; $role is signer or reviewer.

notice-document-turn = { $sender } meminta Anda { $role ->
        [reviewer] meninjau
       *[signer] menandatangani
    } “{ $title }”
    .body = Sekarang giliran Anda. Baca dokumennya di Absah, lalu { $role ->
        [reviewer] setujui atau kembalikan dengan catatan.
       *[signer] tanda tangani dengan sertifikat Anda sendiri.
    }{ $remarks }
    .action = Buka dokumen
    .sms = Absah: { $sender } meminta Anda { $role ->
        [reviewer] meninjau
       *[signer] menandatangani
    } "{ $title }".{ $remarks }
notice-document-reminder = Pengingat: “{ $title }” menunggu Anda
    .body = { $sender } masih menunggu Anda { $role ->
        [reviewer] meninjau
       *[signer] menandatangani
    } dokumen ini.{ $remarks }
    .action = Buka dokumen
    .sms = Absah: { $sender } masih menunggu Anda { $role ->
        [reviewer] meninjau
       *[signer] menandatangani
    } "{ $title }".{ $remarks }
notice-unnamed-recipient = Penerima lain
notice-document-returned = { $person } mengembalikan “{ $title }”
    .body = { $audience ->
        [sender] Dokumen kembali menjadi draf. Perbaiki, lalu kirim lagi. Semua penerima akan menandatangani dan meninjau ulang.
       *[recipient] Dokumen dikembalikan kepada { $sender } untuk diperbaiki. Kami akan mengabari Anda jika dokumen dikirim lagi kepada Anda.
    }
    .action = Buka dokumen
    .sms = Absah: { $person } mengembalikan "{ $title }" untuk diperbaiki.
notice-document-declined = { $person } menolak “{ $title }”
    .body = Permintaan telah berakhir, dan dokumen ini tidak dapat ditandatangani lagi.
    .action = Buka dokumen
    .sms = Absah: { $person } menolak "{ $title }".
notice-document-cancelled = { $sender } membatalkan “{ $title }”
    .body = Permintaan telah berakhir. Anda tidak perlu melakukan apa pun lagi.
    .action = Buka dokumen
    .sms = Absah: { $sender } membatalkan "{ $title }".
notice-document-expired = “{ $title }” telah melewati tenggat
    .body = Dokumen tidak selesai tepat waktu, sehingga permintaannya dibatalkan.
    .action = Buka dokumen
    .sms = Absah: "{ $title }" melewati tenggat dan dibatalkan.
notice-document-completed = “{ $title }” telah selesai
    .body = Semua pihak telah menyelesaikan bagiannya. PDF bertanda tangan dan sertifikat auditnya siap diunduh.
    .action = Ambil PDF bertanda tangan
    .sms = Absah: "{ $title }" telah selesai. Ambil PDF bertanda tangan:
notice-document-step-blocked = “{ $title }” perlu perhatian Anda
    .body = { $person } tidak lagi memiliki akses ke dokumen ini dan tidak dapat menanggapinya. Ubah kontak penerima tersebut, atau batalkan permintaan.
    .action = Buka dokumen
    .sms = Absah: { $person } tidak dapat lagi menanggapi "{ $title }". Ubah penerima atau batalkan.
notice-document-sender-changed = Anda kini menjadi pengirim “{ $title }”
    .body = Pengirim dokumen ini telah keluar dari organisasi Anda. Sebagai pemilik, Anda kini dapat memantaunya, mengirim pengingat, atau membatalkannya.
    .action = Buka dokumen
    .sms = Absah: Anda kini menjadi pengirim "{ $title }".
notice-remark-deadline = Tenggatnya { $deadline }.
notice-remark-invitation = Siapkan KTP Anda untuk mendaftar.

## Stamps and file names

stamp-label = Ditandatangani secara elektronik
month-name = { $month ->
        [1] Januari
        [2] Februari
        [3] Maret
        [4] April
        [5] Mei
        [6] Juni
        [7] Juli
        [8] Agustus
        [9] September
        [10] Oktober
        [11] November
       *[12] Desember
    }
file-name-untitled = Dokumen
file-name-signed = ditandatangani
file-name-audit-certificate = sertifikat audit

## States and roles

run-state = { $state ->
        [completed] Selesai
        [declined] Ditolak
        [cancelled] Dibatalkan
        [expired] Lewat tenggat
        [returned] Dikembalikan untuk diperbaiki
       *[in_progress] Sedang berjalan
    }
recipient-role = { $role ->
        [reviewer] Peninjau
       *[signer] Penanda tangan
    }
recipient-state = { $state ->
        [signed] Ditandatangani
        [approved] Disetujui
        [returned] Dikembalikan
        [declined] Ditolak
       *[open] Belum menanggapi
    }

## Audit certificate

audit-heading = Sertifikat Audit
audit-parties-heading = Penerima
audit-events-heading = Jejak audit
audit-seal-note = Disegel secara elektronik oleh Absah pada { $time }. Perubahan apa pun pada file ini merusak segelnya.
audit-label-document-id = ID dokumen
audit-label-sender = Pengirim
audit-label-sent-at = Dikirim
audit-label-ended-at = Berakhir
audit-label-sequence = Urutan
audit-label-page-count = Halaman
audit-label-uploaded-hash = SHA-256 file unggahan
audit-label-base-hash = SHA-256 sebelum ditandatangani
audit-label-revision-hash = SHA-256 PDF bertanda tangan
audit-label-chain-hash = Hash peristiwa terakhir
audit-label-contact = Kontak
audit-label-opened-at = Dibuka
audit-label-acted-at = Ditanggapi
audit-label-certificate-serial = Nomor seri sertifikat
audit-label-note = Catatan
audit-label-ip-address = Alamat IP
audit-label-coordinates = Koordinat
audit-sequence = { $sequence ->
        [parallel] Bersamaan
       *[serial] Berurutan
    }
audit-event = { $action ->
       *[created] { $name } membuat dokumen
        [file_replaced] { $name } mengganti PDF
        [sent] { $name } mengirim dokumen
        [opened] { $name } membuka dokumen
        [signed] { $name } menandatangani
        [approved] { $name } menyetujui
        [returned] { $name } mengembalikan dokumen
        [declined] { $name } menolak
        [cancelled] { $name } membatalkan permintaan
        [expired] Tenggat terlewati
        [completed] Dokumen selesai
        [reminded] { $name } mengirim pengingat
        [contact_corrected] { $name } memperbaiki kontak penerima
        [moved] { $name } memindahkan dokumen ke akunnya yang lain
        [sender_changed] { $name } menjadi pengirim
    }

## Public status page

status-title = Status tanda tangan
status-summary = { $state ->
        [completed] Semua pihak telah menyelesaikan bagiannya.
        [declined] Seorang penerima menolak, sehingga dokumen tidak selesai.
        [cancelled] Pengirim membatalkan permintaan sebelum dokumen selesai.
        [expired] Tenggat terlewati sebelum dokumen selesai.
        [returned] Peninjau mengembalikan versi ini. Tanda tangannya tidak terbawa ke versi berikutnya.
       *[in_progress] Dokumen masih menunggu sebagian penerimanya.
    }
status-progress = { $signedCount } dari { $signerCount } menandatangani
status-signers-heading = Penanda tangan
status-unnamed-signer = Penanda tangan { $number }
status-verify-heading = Periksa file yang Anda pegang
status-verify-body = Kode QR dapat disalin ke halaman mana pun. Untuk memastikan PDF Anda asli dan tidak berubah, periksa filenya langsung.
status-verify-action = Verifikasi PDF
status-privacy = Halaman ini tidak pernah menampilkan dokumen atau judulnya.
status-not-found-heading = Catatan ini tidak ditemukan
status-not-found-body = Tautannya tidak lengkap, atau bukan buatan layanan ini. Jangan mengandalkan tanda tangannya sebelum Anda memeriksa filenya.
