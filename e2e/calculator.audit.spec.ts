import {
  confirmSheet,
  fillFields,
  getField,
  pressButton,
  pressControl,
  selectRadio,
} from './support/app';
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
});

defineAudit('the ways to narrow a range', async ({ page, openPath, auditScreen, t }) => {
  await openPath('/calculator?plan=premium&seed=demo');
  await fillFields(page, {
    'Core diameter': '400',
    'Outer diameter': '440',
    Width: '500',
    'Cable diameter': '20',
  });
  await auditScreen('calculator-last-layer');
  await fillFields(page, { 'Outer diameter': '800', 'Length needed': '520' });
  await auditScreen('calculator-needed');
  await pressButton(page, t('measure.steps.topLayer'));
  await auditScreen('top-layer');
  await pressControl(page.getByRole('radio', { name: '1/2' }));

  await pressButton(page, t('measure.acrossTurns.title'));
  await fillFields(page, { 'Distance across': '86' });
  await auditScreen('across-turns');
  await confirmSheet(page);
  await pressButton(page, t('measure.cablePicker.title'));
  await auditScreen('cable-picker');
  await pressButton(page, /^6242Y/);
  await auditScreen('cable-picker-sizes');
  await pressButton(page, t('measure.cablePicker.allFamilies'));
  await fillFields(page, { Search: 'nym 3x1.5' });
  await confirmSheet(page, /^NYM-J 3x1\.5/);
  await auditScreen('calculator-result');
  await pressButton(page, t('calculator.saveAsReel'));
  await auditScreen('reel-form-picked-cable');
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
