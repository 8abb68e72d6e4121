import Avatar from '../../components/ui/Avatar';
import useFileSource from '../../hooks/useFileSource';

export default function PeerAvatar({peer, ...props}) {
  const logo = useFileSource(peer.logoUrl, 'thumb');
  return <Avatar name={peer.name} uri={logo?.uri} {...props} />;
}
