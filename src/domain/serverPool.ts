import { SERVER_IDS } from '../core/settings/settings';
import type { ServerChoice, ServerId } from '../core/settings/settings';
import type { DayApi } from '../data/remote/dayApi';

export type ServerPool = ReturnType<typeof createServerPool>;

/** Selects a server and fails over. `onActiveServer` receives the server of each reply, or null for none. */
export function createServerPool(
  apis: Record<ServerId, DayApi>,
  onActiveServer: (serverId: ServerId | null) => void,
) {
  let serverChoice: ServerChoice = 'auto';
  /** Null when the next automatic request must ping first. */
  let preferredServer: Promise<ServerId | null> | null = null;

  /** The pings start together, so the first reply has the lowest latency. */
  function pingServers(serverIds: readonly ServerId[]): Promise<ServerId | null> {
    return Promise.any(serverIds.map((serverId) => apis[serverId].ping().then(() => serverId))).catch(
      () => null,
    );
  }

  /** A server that the user selected is the only one contacted. */
  async function listCandidateServers(choice: ServerChoice): Promise<ServerId[]> {
    if (choice !== 'auto') return [choice];
    preferredServer ??= pingServers(SERVER_IDS);
    const preferredId = await preferredServer;
    return preferredId ? [preferredId, ...SERVER_IDS.filter((serverId) => serverId !== preferredId)] : [];
  }

  /** Ignores the result of a request that was made under a previous `choice`. */
  function recordActiveServer(choice: ServerChoice, serverId: ServerId | null): void {
    if (choice !== serverChoice) return;
    preferredServer = serverId ? Promise.resolve(serverId) : null;
    onActiveServer(serverId);
  }

  function setServerChoice(choice: ServerChoice): void {
    if (choice !== serverChoice) preferredServer = null;
    serverChoice = choice;
  }

  async function checkServers(): Promise<void> {
    const choice = serverChoice;
    preferredServer = pingServers(choice === 'auto' ? SERVER_IDS : [choice]);
    recordActiveServer(choice, await preferredServer);
  }

  /**
   * Resolves to the first reply that satisfies `isCurrent`, else to the first reply: replication can
   * leave one server behind the other. Resolves to null when no server answers.
   */
  async function sendRequest<Body>(
    callApi: (api: DayApi) => Promise<Body>,
    isCurrent: (body: Body) => boolean = () => true,
  ): Promise<{ body: Body } | null> {
    const choice = serverChoice;
    let bestReply: { serverId: ServerId; body: Body } | null = null;
    for (const serverId of await listCandidateServers(choice)) {
      const reply = await callApi(apis[serverId]).then(
        (body) => ({ serverId, body }),
        () => null,
      );
      if (reply && isCurrent(reply.body)) {
        bestReply = reply;
        break;
      }
      bestReply ??= reply;
    }
    if (!bestReply && choice !== serverChoice) return sendRequest(callApi, isCurrent);
    recordActiveServer(choice, bestReply?.serverId ?? null);
    return bestReply;
  }

  return { setServerChoice, checkServers, sendRequest };
}
