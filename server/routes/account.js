export async function accountRoutes(app, { store, mailer }) {
  app.delete('/account', async ({ device }) => {
    store.accounts.erase(device);
    await mailer.forget(device.email);
    return { ok: true };
  });
}
