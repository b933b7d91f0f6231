export const HELP = `Usage: study-timer-friends [command] [options]

Commands:
  serve                 Serve the API and the browser app (the default)
  import-schools FILE   Load ACARA's Australian Schools List, xlsx or CSV
  console               Run SQL on the embedded database
  backup FILE           Write the database to a file, even while it is served
  restore FILE          Fill an empty database, of either kind, from that file

Options of serve:
  --api-only                 Leave out the browser app
  --in-memory                Store nothing, and accept the sign-in code 000000
  --demo                     As --in-memory, with a sample year and classmates
  --allow-insecure-sign-in   Listen beyond this machine without e-mailed codes

Options of import-schools:
  --allow-large-removal      Import a file that lacks many schools of the last one

Settings, from the environment or a .env file in the current folder:
  PORT, HOST     Where to listen (3000, 127.0.0.1)
  DATA_DIR       The embedded database's folder (./data)
  DATABASE_URL   Use this PostgreSQL instead
  SMTP_URL       E-mail the sign-in codes, instead of printing them
  MAIL_FROM      The sender of those e-mails
  ALLOWED_EMAIL_DOMAINS
                 The domains and addresses that may sign in (anyone)
  CONTACT_EMAIL  Your address, for the Privacy page and news of reports
  ADDRESS_HASH_KEY
                 Keys the hashes of deleted accounts' addresses (made for you)
  TRUST_PROXY    The addresses or ranges of your reverse proxies
  LOG_LEVEL      warn (failures, the default), debug (each request) or silent`;
