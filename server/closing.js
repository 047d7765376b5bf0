/**
 * Makes `app.close()` end as soon as the calls in flight do. By itself it also waits out each
 * connection that a phone or a proxy keeps open afterwards.
 */
export function closePromptly(app, patienceMs) {
  const { server } = app;
  let inFlight = 0;
  let isClosing = false;
  const hangUp = () => server.closeAllConnections();
  const hangUpIfDone = () => isClosing && inFlight === 0 && hangUp();

  server.on('request', (_request, response) => {
    inFlight += 1;
    response.on('close', () => {
      inFlight -= 1;
      hangUpIfDone();
    });
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    hangUpIfDone();
    // Node stops timing requests out once it is closing, so a stalled upload would never end.
    setTimeout(hangUp, patienceMs).unref();
  });
}
