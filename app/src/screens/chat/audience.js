import {isTeams} from '../../store/chat';

/** Who can read a conversation, as the end of a locale key. One not yet started is with a stand. */
export function audienceOf(conversation) {
  if (conversation?.kind === 'direct') {
    return 'direct';
  }
  return conversation && isTeams(conversation) ? 'team' : 'stand';
}
