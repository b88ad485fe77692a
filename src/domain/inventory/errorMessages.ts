export const inventoryErrorMessages = {
  insufficient_stock: 'Not enough stock',
  erp_secret_required: 'Enter the secret again for the new system or address',
  erp_endpoint_refused:
    'Use a public https address, or ask whoever runs your Tappet server to allow this one',
};
