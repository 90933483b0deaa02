import * as Sentry from '@sentry/react-native';

const REDACTED = '[redacted]';
const SENSITIVE_KEY =
  /^(lat|lng|coords|coordinates)$|Lat$|Lng$|[lL]atitude|[lL]ongitude|[eE]mail|[tT]oken|[aA]uthorization/;
const SENSITIVE_TEXT = new RegExp(
  [
    /[\w.+-]+(@|%40)[\w-]+(\.[\w-]+)+/, // email address
    /eyJ[\w-]+(\.[\w-]*){1,2}/, // JSON Web Token, or a Mapbox token, which has two segments
    /(\bya29\.|\b1\/\/|\bAMf-)[\w.-]+/, // Google access token, Google or Firebase refresh token
    /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/, // media key, which grants access to the photo
    /\b\d{1,3}\.\d{3,}\b/, // decimal degrees
    /[?#]\w+=[^\s"']*/, // query string or fragment of a URL
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);

function redactValue(value) {
  if (typeof value === 'string') {
    return value.replace(SENSITIVE_TEXT, REDACTED);
  }
  if (Array.isArray(value)) {
    return value.map(redactValue);
  }
  if (value !== null && typeof value === 'object') {
    return Object.fromEntries(
      Object.entries(value).map(([key, child]) => [
        key,
        SENSITIVE_KEY.test(key) ? REDACTED : redactValue(child),
      ]),
    );
  }
  return value;
}

// Redacted when recorded, because a native crash sends breadcrumbs without calling beforeSend.
function redactBreadcrumb(breadcrumb) {
  // Console arguments are arbitrary objects, which may be cyclic or hold unnamed coordinates.
  if (breadcrumb.category === 'console') {
    return null;
  }
  return redactValue(breadcrumb);
}

// Stack frames, release and debug ids stay intact: symbolication needs their exact values.
// `extra` is removed: it holds the properties of a thrown object, under arbitrary names.
function redactEvent({ user, request, extra, ...event }) {
  // The SDK adds the native breadcrumbs to the event without calling beforeBreadcrumb.
  const { message, contexts, breadcrumbs, exception } = event;
  return {
    ...event,
    ...redactValue({ message, contexts, breadcrumbs }),
    exception: exception && {
      values: exception.values.map((error) => ({ ...error, value: redactValue(error.value) })),
    },
  };
}

export function createCrashReporter({ dsn }) {
  if (!dsn) {
    return { reportError() {} };
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Native request records bypass both callbacks, and a map tile's URL is a position.
    enableCaptureFailedRequests: false,
    enableNetworkBreadcrumbs: false,
    beforeBreadcrumb: redactBreadcrumb,
    beforeSend: redactEvent,
  });
  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
