import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { TextField } from '../../components/common/fields/TextField';
import { Row } from '../../components/common/layout';
import { NavyBand } from '../../components/common/NavyBand';
import { Page } from '../../components/common/Page';
import { Panel } from '../../components/common/Panel';
import { AppText } from '../../components/common/AppText';
import { useSignIn } from '../../hooks/useSignIn';
import { useSession } from '../../store/session';
import { paint } from '../../styles/theme';

/** Also renews an expired sign-in, for which the email is already known. */
export function SignInScreen({ navigation }) {
  const signedInAs = useSession(({ account }) => account?.email);
  const [knownEmail] = useState(signedInAs);
  const { email, code, sent, attempts, sendCode, verify, changeEmail } = useSignIn(knownEmail);
  const signIn = async () => (await verify()) && knownEmail && navigation.goBack();

  return (
    <Page
      title="Sign in"
      attempts={attempts}
      actions={
        sent ? (
          <Button look="main" title="Sign in" onPress={signIn} />
        ) : (
          <Button look="main" icon="mail" title="Email me a code" onPress={sendCode} />
        )
      }
    >
      <NavyBand>
        <AppText as="title" ink={paint.paper}>
          Sandblasting Job Estimating
        </AppText>
        <AppText ink={paint.paper}>
          {knownEmail
            ? 'Your work is safe on this phone. Sign in again to sync it.'
            : 'Quote, schedule and invoice, with or without a signal.'}
        </AppText>
      </NavyBand>
      {sent ? (
        <Panel>
          <AppText>
            {sent.printed
              ? `The code for ${sent.email} is printed where the server is running.`
              : `If ${sent.email} is allowed on this server, a code is on its way there. If none comes, check spam, then ask whoever runs the server.`}
          </AppText>
          <TextField
            key="code"
            large
            autoFocus
            kind="code"
            label="8-digit code"
            onSubmitEditing={signIn}
            {...code}
          />
          <Row wrap>
            <Button grow title="Send a new code" onPress={sendCode} />
            {!knownEmail && <Button grow title="Change email" onPress={changeEmail} />}
          </Row>
        </Panel>
      ) : (
        <Panel>
          <TextField
            key="email"
            kind="email"
            label="Email"
            autoComplete="email"
            readOnly={Boolean(knownEmail)}
            hint={!knownEmail && 'No password. You sign in with a code from your email.'}
            onSubmitEditing={sendCode}
            {...email}
          />
        </Panel>
      )}
    </Page>
  );
}
