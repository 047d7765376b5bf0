export async function accountRoutes(app, { store, mailer, eraser }) {
  app.delete('/account', async ({ device }) => {
    // Saved mail goes first, since nothing could finish that after a kill.
    await mailer.forget(device.email);
    store.erasures.close(device);
    eraser.run();
    return { ok: true };
  });
}
