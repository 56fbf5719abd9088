// Shows the test login and the newest sign-in code from the SMTP stand-in.

import { useEffect, useState } from 'react';

import {
  fetchNewestCode,
  fetchTestLogin,
  type SignInCode,
  type TestLogin,
} from '../consoleClient';

const POLL_INTERVAL_MS = 1000;

function CopyButton({ text }: { text: string }) {
  const [copiedText, setCopiedText] = useState('');
  const handleClick = async () => {
    await navigator.clipboard.writeText(text);
    setCopiedText(text);
  };
  return (
    <button
      className="copy"
      onClick={handleClick}
      onBlur={() => setCopiedText('')}
    >
      <strong>{text}</strong>
      {copiedText === text ? 'Copied' : 'Copy'}
    </button>
  );
}

export function TestLoginCard() {
  const [testLogin, setTestLogin] = useState<TestLogin | null>(null);
  const [signInCode, setSignInCode] = useState<SignInCode | null>(null);

  useEffect(() => {
    const pollConsole = async () => {
      setTestLogin(await fetchTestLogin());
      setSignInCode(await fetchNewestCode());
    };
    void pollConsole();
    const timer = setInterval(pollConsole, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Test login</h2>
      {testLogin ? (
        <ol>
          <li>
            Sign in with this address.
            <CopyButton text={testLogin.email} />
          </li>
          <li>
            {signInCode ? (
              <>
                Enter the newest code for {signInCode.email}.
                <CopyButton text={signInCode.code} />
              </>
            ) : (
              'Enter the code, which will appear here.'
            )}
          </li>
          <li>Tap a saved place, then book. The ride plays by itself.</li>
        </ol>
      ) : (
        <p>Waiting for the server.</p>
      )}
      {testLogin && (
        <details>
          <summary>Test cards</summary>
          {testLogin.testCards.map(({ cardNumber, description }) => (
            <p key={cardNumber}>
              {description}
              <CopyButton text={cardNumber} />
            </p>
          ))}
        </details>
      )}
    </section>
  );
}
