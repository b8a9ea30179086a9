import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import type { GoogleSignIn } from "@/lib/services/types";
import { useState } from "react";
import { create } from "zustand";

const TEST_LOGINS = [
  { name: "New user", email: "new@example.com" },
  { name: "User with sample data", email: "sample@example.com" },
];

const useLoginRequestStore = create<{ resolve: ((idToken: string | null) => void) | null }>(() => ({ resolve: null }));

/** Opens the picker in place of Google's account chooser. The development server accepts `dev:<email>`. */
export const fakeGoogleSignIn: GoogleSignIn = {
  requestIdToken: () => new Promise((resolve) => useLoginRequestStore.setState({ resolve })),
};

export function TestLoginPicker() {
  const { resolve } = useLoginRequestStore();
  const [otherEmail, setOtherEmail] = useState("");
  if (!resolve) return null;

  function finishLogin(idToken: string | null) {
    useLoginRequestStore.setState({ resolve: null });
    resolve?.(idToken);
  }

  return (
    <Sheet title="Test login" visible onClose={() => finishLogin(null)}>
      <TextField
        label="Other email address"
        placeholder="Other email address"
        inputMode="email"
        autoCapitalize="none"
        value={otherEmail}
        onChangeText={setOtherEmail}
        trailing={<IconButton icon="arrow-forward" label="Sign in" onPress={() => finishLogin(`dev:${otherEmail}`)} />}
      />
      <ListGroup>
        {TEST_LOGINS.map(({ name, email }) => (
          <ListRow key={email} title={name} subtitle={email} onPress={() => finishLogin(`dev:${email}`)} />
        ))}
      </ListGroup>
      <Button variant="destructiveText" label="Send a refused token" onPress={() => finishLogin("refused")} />
    </Sheet>
  );
}
