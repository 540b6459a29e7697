import { getPaperSize } from './paper-size';

test.each(['en-US', 'fr-CA', 'de-US', 'en-MX'])('%s prints on Letter', (languageTag) => {
  expect(getPaperSize(languageTag)).toEqual({ widthPt: 612, heightPt: 792 });
});

test.each(['en-GB', 'fr-FR', 'de-CH', 'en'])('%s prints on A4', (languageTag) => {
  expect(getPaperSize(languageTag)).toEqual({ widthPt: 595, heightPt: 842 });
});
