// StandRow in plain elements, which a browser draws in a fraction of the time. Keep the two alike.
import {memo, useDeferredValue, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {initialsOf} from '../../../components/ui/Avatar';
import {textStyle} from '../../../components/ui/textStyle';
import {colors, radii, space} from '../../../theme';
import useStandSummary from '../parts/useStandSummary';

const LOGO_SIZE = 50;

// A space that gives an empty line its height.
const BLANK = '\u00a0';

function Words({text, variant, weight, style}) {
  return (
    <span dir="auto" style={{...textStyle(text, variant, weight), ...style}}>
      {text}
    </span>
  );
}

function OnlineDot() {
  const {t} = useTranslation();
  return (
    <span role="img" aria-label={t('common.ui.online')} style={styles.dot} />
  );
}

function Logo({uri, name}) {
  const [failed, setFailed] = useState(null);
  // Asking for a picture takes time, which the words should not wait for.
  const asked = useDeferredValue(uri);
  if (name && (!uri || uri === failed)) {
    return (
      <span aria-hidden style={styles.disc}>
        <Words
          text={initialsOf(name)}
          variant="body"
          weight={700}
          style={styles.initials}
        />
      </span>
    );
  }
  return (
    <span style={styles.logo}>
      {uri && uri === asked && (
        <img
          src={uri}
          alt=""
          decoding="async"
          draggable={false}
          onError={() => setFailed(uri)}
          style={styles.picture}
        />
      )}
    </span>
  );
}

/** Without a `stand` it is an empty row that waits for one. */
export default memo(function ResultRow({stand, categoryName, onOpen}) {
  const {logo, detail, isStaffed} = useStandSummary(stand, categoryName);
  const [isPressed, setPressed] = useState(false);
  return (
    <button
      type="button"
      data-tappable
      tabIndex={stand ? 0 : -1}
      onClick={() => onOpen(stand.id)}
      onPointerDown={() => setPressed(true)}
      onPointerUp={() => setPressed(false)}
      onPointerLeave={() => setPressed(false)}
      style={isPressed ? {...styles.row, ...styles.pressed} : styles.row}>
      <Logo uri={logo} name={stand?.companyName} />
      {isStaffed && <OnlineDot />}
      <span style={styles.words}>
        <Words
          text={stand?.companyName ?? BLANK}
          variant="rowTitle"
          style={styles.title}
        />
        <Words
          text={detail || BLANK}
          variant="pill"
          weight={400}
          style={styles.detail}
        />
      </span>
    </button>
  );
});

const circle = {
  flex: 'none',
  width: LOGO_SIZE,
  height: LOGO_SIZE,
  borderRadius: radii.pill,
  backgroundColor: colors.chip,
};

const styles = {
  row: {
    position: 'relative',
    display: 'flex',
    alignItems: 'center',
    gap: space.md,
    margin: 0,
    padding: space.md,
    border: `1px solid ${colors.border}`,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    textAlign: 'start',
    cursor: 'pointer',
  },
  pressed: {backgroundColor: colors.pressed},
  logo: circle,
  picture: {...circle, display: 'block', objectFit: 'cover'},
  disc: {
    ...circle,
    display: 'grid',
    placeItems: 'center',
    backgroundColor: colors.primary,
  },
  initials: {fontSize: 18, color: colors.onPrimary},
  dot: {
    position: 'absolute',
    top: 'calc(50% + 11px)',
    insetInlineStart: space.md + LOGO_SIZE - 14,
    width: 10,
    height: 10,
    border: `2px solid ${colors.surface}`,
    borderRadius: radii.pill,
    backgroundColor: colors.online,
  },
  words: {flex: 1, minWidth: 0},
  title: {
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: 2,
    overflow: 'hidden',
    overflowWrap: 'break-word',
    color: colors.text,
  },
  detail: {
    display: 'block',
    marginTop: 2,
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
    color: colors.muted,
  },
};
