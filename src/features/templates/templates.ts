import { eq } from 'drizzle-orm';

import { getCableSize } from '@/features/measure/cable-choices';
import type { Session, Transaction } from '@/utils/database/database';
import type { ReelProperties } from '@/utils/database/schema/reels';
import { type Template, templates } from '@/utils/database/schema/templates';
import { createId } from '@/utils/ids';
import { createSortKey } from '@/utils/text';

export const MAX_TEMPLATE_NAME_LENGTH = 40;

interface TemplateInput {
  /** Omitted for a new template. */
  id?: string;
  name: string;
  properties: Partial<ReelProperties>;
}

export async function listTemplates(session: Session): Promise<Template[]> {
  const rows = await session.select().from(templates);
  return rows.sort((first, second) =>
    createSortKey(first.name) < createSortKey(second.name) ? -1 : 1,
  );
}

export async function saveTemplate(
  transaction: Transaction,
  { id = createId(), name, properties }: TemplateInput,
): Promise<void> {
  const { coreDiameterMm, widthMm, fillCoefficient } = properties;
  if (!coreDiameterMm || !widthMm || !fillCoefficient) {
    throw new RangeError('properties must include coreDiameterMm, widthMm and fillCoefficient');
  }
  const columns = {
    name: name.trim(),
    coreDiameterMm,
    widthMm,
    fillCoefficient,
    ...getCableSize(properties),
    flangeDiameterMm: properties.flangeDiameterMm ?? null,
  };
  await transaction
    .insert(templates)
    .values({ id, createdAt: Date.now(), ...columns })
    .onConflictDoUpdate({ target: templates.id, set: columns });
}

export async function deleteTemplate(transaction: Transaction, templateId: string): Promise<void> {
  await transaction.delete(templates).where(eq(templates.id, templateId));
}
