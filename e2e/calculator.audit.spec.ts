import { confirmSheet, getField, pressButton, selectRadio } from './support/app';
import { defineAudit } from './support/audit';

const METHOD_INPUTS = {
  dimensions: { coreDiameter: '400', width: '500', cableDiameter: '20', outerDiameter: '800' },
  rim: { flangeDiameter: '1000', rimGap: '100' },
  turns: { turnCount: '6' },
  marks: { outerMark: '9950', innerMark: '0030' },
  weight: { emptyWeight: '5.5', cableWeight: '190', grossWeight: '24.5' },
};

defineAudit('the calculator’s methods', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/calculator');
  await auditScreen('calculator-empty');
  await pressButton(page, t('templates.apply'));
  await auditScreen('template-picker-empty');
  await confirmSheet(page, t('common.close'));

  for (const [method, texts] of Object.entries(METHOD_INPUTS)) {
    await selectRadio(page, t('measure.method'), t(`measure.methods.${method}`));
    for (const [field, text] of Object.entries(texts))
      await getField(page, t(`measure.fields.${field}`)).fill(text);
    await auditScreen(`calculator-${method}`);
  }
  await getField(page, t('measure.lengthNeeded')).fill('95');
  await auditScreen('calculator-needed');
});

defineAudit('the template screens', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/templates?plan=premium&seed=demo');
  await auditScreen('templates');
  await pressButton(page, t('templates.deleteNamed', { name: 'Std 500' }));
  await auditScreen('template-delete');
  await confirmSheet(page, t('common.cancel'));
  await pressButton(page, /^Std 500/);
  await selectRadio(page, t('measure.shape'), t('measure.shapes.flat'));
  await auditScreen('template-form');
  await openPath('/calculator');
  await pressButton(page, t('templates.apply'));
  await auditScreen('template-picker');
});
