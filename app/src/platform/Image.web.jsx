export default function Image({uri, label = '', fit, onError}) {
  return (
    <img
      src={uri}
      alt={label}
      loading="lazy"
      decoding="async"
      draggable={false}
      onError={onError}
      style={{...FILL, objectFit: fit}}
    />
  );
}

const FILL = {position: 'absolute', width: '100%', height: '100%'};
