import type { Translation } from '../../catalog';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {
  title: 'Réglages',
  sections: {
    measuring: 'Mesure',
    display: 'Affichage',
    premium: 'Premium',
    data: 'Vos données',
    about: 'À propos',
  },
  lengthUnit: 'Unité de longueur',
  lengthUnits: {
    m: 'Mètres',
    ft: 'Pieds',
  },
  defaultUnit: 'Unité par défaut',
  defaultUnitHint: 'Pour les diamètres et les largeurs',
  fillCoefficient: {
    label: 'Coefficient de remplissage par défaut',
    hint: '{{value}} convient à un enroulement régulier. Réduisez-le s’il est lâche. Les tourets enregistrés gardent le leur.',
    reset: 'Rétablir {{value}}',
  },
  theme: 'Thème',
  themes: {
    system: 'Système',
    light: 'Clair',
    dark: 'Sombre',
  },
  language: 'Langue',
  deviceLanguage: 'Celle de l’appareil',
  backup: {
    title: 'Sauvegarde',
  },
  spreadsheets: {
    title: 'Tableurs',
    subtitle: 'Importer et exporter',
  },
  disclaimer:
    'Une longueur calculée est une estimation. Le mode d’enroulement, l’écart entre spires et les irrégularités peuvent modifier la longueur réelle.',
};
