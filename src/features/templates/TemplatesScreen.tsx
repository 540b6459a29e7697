import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';
import { ListRow } from '@/components/controls/ListRow';
import { CardList } from '@/components/layout/CardList';
import { QueryView } from '@/components/layout/QueryView';
import { Screen } from '@/components/layout/Screen';
import { useConfirm } from '@/components/overlays/Confirm';
import { useSave } from '@/components/use-save';
import { createDraft } from '@/features/measure/draft';
import { applyTemplate } from '@/features/measure/draft-changes';
import { usePropertiesFormat } from '@/features/measure/use-properties-format';
import { usePremiumGate } from '@/features/premium/use-premium-gate';
import { useSettings } from '@/features/settings/SettingsProvider';
import type { Template } from '@/utils/database/schema/templates';
import { useTranslation } from '@/utils/i18n/use-translation';

import { NoTemplates } from './NoTemplates';
import { deleteTemplate } from './templates';
import { useTemplates } from './use-templates';

function TemplateRow({ template }: { template: Template }): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const settings = useSettings();
  const formatProperties = usePropertiesFormat(settings.defaultUnit);
  const confirm = useConfirm();
  const save = useSave({ isIdempotent: true });
  const { id, name } = template;

  /** A free user can apply a template, and cannot edit it. */
  function openTemplate(): void {
    if (!isLocked) return router.navigate(`/templates/${id}`);
    const measure = JSON.stringify(applyTemplate(createDraft(settings), template));
    router.navigate({ pathname: '/calculator', params: { measure } });
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('templates.deleteTitle', { name }),
      message: t('templates.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await save((transaction) => deleteTemplate(transaction, id));
  }

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow title={name} subtitle={formatProperties(template)} onPress={openTemplate} />
      </View>
      <IconButton
        label={t('templates.deleteNamed', { name })}
        icon="trash"
        color="danger"
        isLocked={isLocked}
        onPress={() => runPremium(confirmDelete)}
      />
    </View>
  );
}

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const { isLocked, runPremium } = usePremiumGate();
  const createButton = (
    <Button
      label={t('templates.create')}
      icon="plus"
      variant="primary"
      isLocked={isLocked}
      onPress={() => runPremium(() => router.navigate('/templates/new'))}
    />
  );
  return (
    <Screen title={t('templates.title')} isScrollable={false} footer={createButton}>
      <QueryView query={useTemplates()}>
        {(templates) => (
          <CardList
            data={templates}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <TemplateRow template={item} />}
            ListEmptyComponent={<NoTemplates />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
