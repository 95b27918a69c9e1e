import { defineMessages } from '../../i18n/defineMessages';

/** `owned`, `notOwned` and `pending` describe the `PurchaseStatus` of the same name. */
export const useProMessages = defineMessages('purchase', {
  en: {
    aiFootnote: 'The two AI tools use the provider that you connect.',
    buy: 'Buy for {{price}}',
    caption: 'Pro',
    headline: 'Nine more tools, for life',
    loadingPrice: 'Getting the price…',
    locked: 'Locked',
    notOwned: 'This store account has not bought Pro. Sign in with the account that did.',
    owned: 'Pro is unlocked',
    pending: 'Your payment is pending. Pro unlocks as soon as the store confirms it.',
    productName: 'Ownleaf Pro',
    restore: 'Restore purchase',
    terms: 'Pay once. No subscription, no account.',
    thanks: 'Thank you. These tools are yours for life.',
    unlocked: 'Unlocked',
  },
  es: {
    aiFootnote: 'Las dos herramientas de IA usan el proveedor que tú conectes.',
    buy: 'Comprar por {{price}}',
    caption: 'Pro',
    headline: 'Nueve herramientas más, para siempre',
    loadingPrice: 'Consultando el precio…',
    locked: 'Bloqueado',
    notOwned: 'Esta cuenta de la tienda no ha comprado Pro. Inicia sesión con la que lo compró.',
    owned: 'Pro está desbloqueado',
    pending: 'Tu pago está pendiente. Pro se desbloqueará en cuanto la tienda lo confirme.',
    productName: 'Ownleaf Pro',
    restore: 'Restaurar compra',
    terms: 'Un solo pago. Sin suscripción ni cuenta.',
    thanks: 'Gracias. Estas herramientas son tuyas para siempre.',
    unlocked: 'Desbloqueado',
  },
});
