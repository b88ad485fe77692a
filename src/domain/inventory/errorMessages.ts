export const inventoryErrorMessages = {
  insufficient_stock: 'Not enough stock',
  erp_secret_required: 'Enter the secret again when you change the system or its address',
  erp_endpoint_refused:
    'This address is on a private network. Ask whoever runs your Tappet server to allow it.',
};
