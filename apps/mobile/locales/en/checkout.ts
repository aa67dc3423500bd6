export const checkout = {
  otherSupplier: {
    title: 'Start a new cart?',
    message:
      'Your cart holds items from {{old}}. An order comes from one supplier, so clear it to buy from {{next}}.',
    clear: 'Clear cart',
    keep: 'Keep my cart',
  },
};
