export const reports = {
  share: 'Share',
  preparing: 'Making the PDF',
  failed: 'Could not make the PDF, try again',
  page: 'Page {{page}} of {{pageCount}}',
  total: 'Total',
  estimate: 'Estimate',
  estimateNote:
    'An estimate is calculated from the reel’s measurements. Winding, turn spacing and irregularities can change the real length.',
  reelNumber: 'Reel no.',
  noCableType: 'No cable type',
  kinds: {
    usage: {
      title: 'Usage report',
      fileName: 'usage',
    },
    cutList: {
      title: 'Cut list',
      fileName: 'cut-list',
    },
    reel: {
      title: 'Reel report',
      fileName: 'reel',
    },
    count: {
      title: 'Stock count',
      fileName: 'count',
    },
    labels: {
      title: 'Labels',
      fileName: 'labels',
    },
  },
  reel: {
    reportHint: 'PDF with its length, photo and history',
    label: 'Label',
    labelHint: 'PDF with its number and a QR code',
    reference: 'Ref. {{reference}}',
    left: 'Length left',
    estimateLeft: 'Length left (estimate)',
    ofFull: 'of {{length}}',
    estimatedOn: 'Last measured',
    setOn: 'Length last set',
    dimensions: 'Dimensions',
    history: 'History',
  },
  totalsByType: 'Totals by cable type',
  count: {
    expected: 'Expected',
    found: 'Found',
    difference: 'Difference',
    foundReels: 'Reels found',
    missingReels: 'Reels missing',
  },
} as const;
