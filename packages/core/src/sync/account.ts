import pLimit from "p-limit";
import { withKeystore } from "../store";
import { originOf } from "./address";
import { failedWith } from "./failures";
import type { Phone } from "../phone";
import type { Api } from "./api";

/** The address is kept with the token, so that no other server is shown it. */
interface Session {
  version: 1;
  address: string;
  token: string;
}

/** The optional online profile. The identity and its posts never depend on it. */
export class Account {
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly phone: Phone,
    private readonly api: () => Api,
    private readonly onChange: () => void,
  ) {}

  get linked(): boolean {
    return Boolean(this.phone.identity.profile()?.accountId);
  }

  link(): Promise<void> {
    return this.inTurn(async () => {
      const api = this.api();
      const { accountId, token } = await this.signIn(api);
      const session: Session = { version: 1, address: api.http.address, token };
      await withKeystore(() =>
        this.phone.ports.secrets.set("session-token", JSON.stringify(session)),
      );
      await this.phone.identity.setAccountId(accountId);
      this.onChange();
    });
  }

  /** Works offline. The profile stays on the server, to be linked again. */
  unlink(): Promise<void> {
    return this.inTurn(async () => {
      const session = await this.session();
      await this.forget();
      if (session) await this.revoke(session).catch(() => {});
    });
  }

  /** On any failure the link stays, and so does everything on the phone. */
  delete(): Promise<void> {
    return this.inTurn(async () => {
      const api = this.api();
      const token = await this.tokenFor(api.http.address);
      const deleted =
        token &&
        (await api.deleteAccount(token).catch((error: unknown) => {
          if (!failedWith(error, "unauthorized")) throw error;
        }));
      // A dead token does not show that the profile has gone.
      if (!deleted) await api.deleteAccount((await this.signIn(api)).token);
      await this.forget();
    });
  }

  async tokenFor(address: string): Promise<string | undefined> {
    const session = this.linked ? await this.session() : undefined;
    return session?.address === address ? session.token : undefined;
  }

  /** Drops a link that belongs to another server. */
  keepOnlyFor(address: string): Promise<void> {
    return this.inTurn(async () => {
      if (this.linked && !(await this.tokenFor(address))) await this.forget();
    });
  }

  /** The server no longer knows this token. */
  expire(token: string): Promise<void> {
    return this.inTurn(async () => {
      if ((await this.session())?.token === token) await this.forget();
    });
  }

  private async revoke({ address, token }: Session): Promise<void> {
    const api = this.api();
    if (api.http.address === address) await api.unlink(token);
  }

  private async signIn(api: Api) {
    const { identity } = this.phone;
    const { publicKey } = identity.required();
    const { challenge } = await api.challenge();
    const proof = await identity.sign({
      type: "auth",
      authorKey: publicKey,
      challenge,
      origin: originOf(api.http.address),
    });
    return api.link(publicKey, proof);
  }

  private async session(): Promise<Session | undefined> {
    const saved = await withKeystore(() =>
      this.phone.ports.secrets.get("session-token"),
    );
    return saved ? (JSON.parse(saved) as Session) : undefined;
  }

  private async forget(): Promise<void> {
    await this.phone.identity.setAccountId(null);
    this.onChange();
    await withKeystore(() => this.phone.ports.secrets.remove("session-token"));
  }
}
