export const premium = {
  title: 'Cabletally Premium',
  benefits: {
    length: 'Know what is left on every reel',
    billing: 'Bill each job for all its cable',
    stock: 'Reorder before you run short',
  },
  example: {
    description: 'Example of a tracked reel, with its length and last use',
    reel: 'Example: Site feeder',
    job: 'Mill Lane',
  },
  alwaysFree: 'Always free: the calculator, viewing your reels and history, export and backup.',
  plan: 'Plan',
  plans: {
    annual: {
      name: 'Annual',
      period: 'a year',
      billedPrice: '{{price}} a year',
    },
    monthly: {
      name: 'Monthly',
      period: 'a month',
      billedPrice: '{{price}} a month',
    },
  },
  trial_one: '{{count}}-day free trial',
  trial_other: '{{count}}-day free trial',
  purchase: {
    startTrial: 'Start free trial',
    subscribe: 'Subscribe',
    trialTerms_one: 'Free for {{count}} day, then {{billedPrice}}.',
    trialTerms_other: 'Free for {{count}} days, then {{billedPrice}}.',
    terms: 'You pay {{billedPrice}}.',
    renewal:
      'Renews automatically through your store account unless you cancel at least 24 hours before the period ends.',
    refused:
      'The store refused the purchase. Check the payment method in your store account, then try again.',
    timedOut:
      'The store has not answered yet. If you completed the purchase, Premium starts when the store confirms it.',
    pending:
      'The purchase is waiting for approval or payment. Premium starts when the store confirms it.',
  },
  loading: 'Contacting the store…',
  requestFailed: 'The store could not be reached. Check your connection and try again.',
  unreachable: {
    title: 'The store cannot be reached',
    message: 'Subscribing needs a connection. After that, Premium works with no signal.',
  },
  unavailable: {
    title: 'Plans are unavailable',
    message: 'Premium cannot be bought here at the moment. Everything that is free still works.',
  },
  restore: {
    action: 'Restore purchases',
    restored: 'Premium restored',
    notFound: 'This store account has no active subscription',
  },
  manage: {
    action: 'Manage subscription',
    failed: 'Could not open the store. Look under Subscriptions in your store account.',
  },
  status: {
    free: {
      title: 'Free version',
    },
    trial: {
      title: 'Premium trial',
      expiry: 'Free until {{date}}',
    },
    active: {
      title: 'Premium is active',
      expiry: 'Paid until {{date}}',
    },
    expired: {
      title: 'Premium has expired',
      expiry: 'Ended on {{date}}',
    },
    unconfirmed: {
      title: 'Premium is not confirmed',
      expiry: 'The renewal due on {{date}} could not be checked. Connect to the internet.',
    },
  },
  locked: {
    title: 'This needs Premium',
    message: 'Your saved reels and their history stay open to you.',
    action: 'See plans',
  },
} as const;
