export const legal = {
  seeAlso: 'See also',
  privacy: {
    title: 'Privacy',
    summary:
      'Your data stays on this device. There is no account, no server, no advertising and no tracking.',
    sections: {
      storage: {
        title: 'What is stored',
        body: 'Cabletally keeps your reels, photos, history, templates, jobs, settings and subscription status in its own storage on this device. It sends none of them anywhere.',
      },
      photos: {
        title: 'Camera and photos',
        body: 'The camera opens only when you photograph a reel. From your library, the app receives only the photo that you choose. It keeps a smaller copy, without the place where it was taken.',
      },
      files: {
        title: 'Files that you share',
        body: 'A backup or a spreadsheet leaves the device only when you share it, and goes where you send it. These files are not encrypted, so anyone who has one can read it.',
      },
      deviceBackup: {
        title: 'Device backups',
        body: 'On an iPhone or iPad, the device’s own backup, to iCloud or to a computer, includes the app’s data. On Android, the app is left out of the cloud backup, though a direct transfer to a new phone may copy its data.',
      },
      purchases: {
        title: 'Purchases',
        body: 'The App Store or Google Play handles payment, under its own privacy policy. The app asks the store only for its plans and your subscription, and never sees your payment details.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'A deleted reel’s movements stay in the history, and a restore keeps the data that it replaced. Uninstalling the app removes everything from the device, so make a backup first if you want to keep it.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    summary:
      'Cabletally helps you judge how much cable is left. Check the length yourself when a pull depends on it.',
    sections: {
      estimates: {
        title: 'Estimates',
        body: 'Calculated lengths, their ranges and cut plans rest on your measurements and on how the cable is wound. They are not certified measurements, and the real length can fall outside the range shown.',
      },
      subscription: {
        title: 'Premium',
        body: 'Premium is an annual or monthly plan, charged to your App Store or Google Play account at the price shown before you buy. It renews by itself, and a free trial becomes a paid plan, unless you cancel at least 24 hours before the period ends.',
      },
      cancellation: {
        title: 'How to cancel',
        body: 'Cancel or change your plan in your store account, which Settings links to. Removing the app does not cancel it. The store handles refunds under its own terms.',
      },
      expiry: {
        title: 'When Premium ends',
        body: 'Nothing is deleted. You can still calculate, view your reels and history, export, back up and restore. If the store cannot be reached, Premium goes on for 7 days past its last known end date.',
      },
      data: {
        title: 'Your data',
        body: 'What you enter is yours. No copy is kept for you elsewhere, so only your own backup can bring it back after a device is lost.',
      },
      licence: {
        title: 'Licence',
        body: 'The standard licence terms of the store where you got the app apply. Nothing here limits your rights under the law.',
      },
    },
  },
} as const;
