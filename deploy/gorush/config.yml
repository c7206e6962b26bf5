core:
  # Without it, a response reports success before the push is sent, and lists no failures.
  sync: true
  # The limit on concurrent sends. It defaults to the CPU count.
  worker_num: 64

android:
  key_path: /run/secrets/fcm-service-account.json

ios:
  key_path: /run/secrets/apns-key.p8
  key_type: p8

log:
  access_level: error
  hide_token: true
  hide_messages: true
