import type { Translation } from '../../catalog';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  title: 'Einstellungen',
  sections: {
    measuring: 'Messen',
    display: 'Anzeige',
    premium: 'Premium',
    data: 'Ihre Daten',
    about: 'Info',
  },
  lengthUnit: 'Längeneinheit',
  lengthUnits: {
    m: 'Meter',
    ft: 'Fuß',
  },
  defaultUnit: 'Standardeinheit',
  defaultUnitHint: 'Für Durchmesser und Breiten',
  fillCoefficient: {
    label: 'Standard-Füllfaktor',
    hint: '{{value}} passt zu sauberer Wicklung, bei lockerer weniger. Gespeicherte Trommeln behalten ihren Wert.',
    reset: 'Zurück auf {{value}}',
  },
  theme: 'Design',
  themes: {
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  language: 'Sprache',
  deviceLanguage: 'Wie das Gerät',
  backup: {
    title: 'Sicherung',
  },
  spreadsheets: {
    title: 'Tabellen',
    subtitle: 'Import und Export',
  },
  disclaimer:
    'Eine berechnete Länge ist eine Schätzung. Wickelart, Windungsabstand und Unregelmäßigkeiten können die echte Länge verändern.',
};
