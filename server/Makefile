TOOL := go tool -modfile=tools/go.mod

.PHONY: build test lint format generate benchmark faults

build:
	CGO_ENABLED=0 go build -trimpath -o bin/brewerycheck ./cmd/brewerycheck

# The limits keep the test databases within PostgreSQL's default of 100 connections.
test:
	go test -race -p 2 -parallel 4 -timeout 20m ./...

lint:
	$(TOOL) golangci-lint run

format:
	$(TOOL) golangci-lint fmt

generate:
	$(TOOL) yq eval-all --from-file api/merge.yq api/base.yaml $(sort $(wildcard api/resources/*.yaml)) > api/openapi.yaml
	$(TOOL) oapi-codegen -config api/oapi-codegen.yaml api/openapi.yaml
	rm -rf internal/database/sqlcgen
	$(TOOL) sqlc generate

benchmark:
	go run ./dev/benchmark

faults:
	go run ./dev/faults
