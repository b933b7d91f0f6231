COMPOSE = docker compose --env-file .env -f docker/docker-compose.yml
NEED_FILE = $(if $(FILE),,$(error Name a file: make $@ FILE=path))

.PHONY: start test client up down logs psql schools backup

start:
	npm start

test:
	npm test

client:
	npm run generate:client

# The rest drive docker/docker-compose.yml.
up:
	$(COMPOSE) up --detach --build

down:
	$(COMPOSE) down

logs:
	$(COMPOSE) logs --follow api

psql:
	$(COMPOSE) exec database psql -U study

schools:
	$(NEED_FILE)
	$(COMPOSE) run --rm --volume "$(abspath $(FILE)):/import/$(notdir $(FILE)):ro" api import-schools "/import/$(notdir $(FILE))" $(OPTIONS)

backup:
	$(NEED_FILE)
	rm -f "$(FILE).part"
	umask 077 && $(COMPOSE) exec -T database pg_dump -U study --format=custom > "$(FILE).part"
	mv "$(FILE).part" "$(FILE)"
