import type { Translation } from '../../catalog';
import type { premium as english } from '../en/premium';

export const premium: Translation<typeof english> = {
  title: 'Cabletally Premium',
  benefits: {
    length: 'Wissen, was auf jeder Trommel ist',
    billing: 'Alles Kabel je Auftrag abrechnen',
    stock: 'Nachbestellen, bevor es knapp wird',
  },
  example: {
    description: 'Beispiel einer erfassten Trommel mit Länge und letzter Entnahme',
    reel: 'Beispiel: Baustromzuleitung',
    job: 'Mühlenweg',
  },
  alwaysFree: 'Immer kostenlos: Rechner, Ansicht Ihrer Trommeln mit Verlauf, Export und Sicherung.',
  plan: 'Abo',
  plans: {
    annual: {
      name: 'Jährlich',
      period: 'pro Jahr',
      billedPrice: '{{price}} pro Jahr',
    },
    monthly: {
      name: 'Monatlich',
      period: 'pro Monat',
      billedPrice: '{{price}} pro Monat',
    },
  },
  trial_one: '{{count}} Tag gratis',
  trial_other: '{{count}} Tage gratis',
  purchase: {
    startTrial: 'Gratis testen',
    subscribe: 'Abonnieren',
    trialTerms_one: '{{count}} Tag gratis, danach {{billedPrice}}.',
    trialTerms_other: '{{count}} Tage gratis, danach {{billedPrice}}.',
    terms: 'Sie zahlen {{billedPrice}}.',
    renewal:
      'Verlängert sich automatisch über Ihr Store-Konto, wenn Sie nicht spätestens 24 Stunden vor Ablauf kündigen.',
    refused:
      'Der Store hat den Kauf abgelehnt. Prüfen Sie die Zahlungsart in Ihrem Store-Konto und versuchen Sie es erneut.',
    timedOut:
      'Der Store hat noch nicht geantwortet. Wenn Sie den Kauf abgeschlossen haben, beginnt Premium mit seiner Bestätigung.',
    pending:
      'Der Kauf wartet auf Freigabe oder Zahlung. Premium beginnt, sobald der Store ihn bestätigt.',
  },
  loading: 'Verbindung zum Store …',
  requestFailed:
    'Der Store ist nicht erreichbar. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
  unreachable: {
    title: 'Der Store ist nicht erreichbar',
    message: 'Zum Abonnieren ist eine Verbindung nötig. Danach läuft Premium auch ohne Empfang.',
  },
  unavailable: {
    title: 'Abos sind nicht verfügbar',
    message:
      'Premium kann hier zurzeit nicht gekauft werden. Alles Kostenlose funktioniert weiterhin.',
  },
  restore: {
    action: 'Käufe wiederherstellen',
    restored: 'Premium wiederhergestellt',
    notFound: 'Dieses Store-Konto hat kein aktives Abo',
  },
  manage: {
    action: 'Abo verwalten',
    failed: 'Der Store lässt sich nicht öffnen. Sehen Sie in Ihrem Store-Konto unter Abos nach.',
  },
  status: {
    free: {
      title: 'Kostenlose Version',
    },
    trial: {
      title: 'Premium-Test',
      expiry: 'Gratis bis {{date}}',
    },
    active: {
      title: 'Premium ist aktiv',
      expiry: 'Bezahlt bis {{date}}',
    },
    expired: {
      title: 'Premium ist abgelaufen',
      expiry: 'Beendet am {{date}}',
    },
    unconfirmed: {
      title: 'Premium ist nicht bestätigt',
      expiry: 'Die Verlängerung vom {{date}} konnte nicht geprüft werden. Gehen Sie kurz online.',
    },
  },
  locked: {
    title: 'Dafür ist Premium nötig',
    message: 'Ihre Trommeln und deren Verlauf bleiben einsehbar.',
    action: 'Abos ansehen',
  },
};
