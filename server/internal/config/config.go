// Package config reads the settings from environment variables.
package config

import (
	"fmt"
	"net/netip"
	"net/url"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Database holds the settings of the subcommands that use only PostgreSQL.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,required,notEmpty"`
}

// Server holds the settings of the serve subcommand.
type Server struct {
	Database
	RedisURL       string         `env:"REDIS_URL,required,notEmpty"`
	JWTSecret      string         `env:"JWT_SECRET,required,notEmpty"`
	ListenAddress  string         `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicURL      string         `env:"PUBLIC_URL,required,notEmpty"`
	MediaDirectory string         `env:"MEDIA_DIRECTORY,required,notEmpty"`
	SMTPURL        string         `env:"SMTP_URL,required,notEmpty"`
	MailFrom       string         `env:"MAIL_FROM,required,notEmpty"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
}

// LoadDatabase returns an error that names the missing variable.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// LoadServer returns an error that names each missing or invalid variable.
func LoadServer() (Server, error) {
	settings, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, err
	}
	if len(settings.JWTSecret) < minJWTSecretBytes {
		return Server{}, fmt.Errorf("JWT_SECRET has %d bytes; at least %d are required", len(settings.JWTSecret), minJWTSecretBytes)
	}
	publicURL, err := url.Parse(settings.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "http" && publicURL.Scheme != "https") {
		return Server{}, fmt.Errorf("PUBLIC_URL=%q is not an http or https URL", settings.PublicURL)
	}
	return settings, nil
}
