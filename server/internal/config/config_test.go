package config_test

import (
	"net/netip"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"brewerycheck.org/server/internal/config"
)

func setValidEnvironment(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres://localhost/brewery_check")
	t.Setenv("REDIS_URL", "redis://localhost:6379")
	t.Setenv("JWT_SECRET", "0123456789abcdef0123456789abcdef")
	t.Setenv("PUBLIC_URL", "https://api.example.com")
	t.Setenv("MEDIA_DIRECTORY", t.TempDir())
	t.Setenv("SMTP_URL", "smtp://localhost:25")
	t.Setenv("MAIL_FROM", "passport@example.com")
}

func TestLoadServer_NamesTheInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{"MAIL_FROM": "", "JWT_SECRET": "short", "PUBLIC_URL": "api.example.com"} {
		t.Run(name, func(t *testing.T) {
			setValidEnvironment(t)
			t.Setenv(name, value)

			_, err := config.LoadServer()

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestLoadServer_ParsesTrustedProxies(t *testing.T) {
	setValidEnvironment(t)
	t.Setenv("TRUSTED_PROXIES", "127.0.0.1/32,::1/128")

	settings, err := config.LoadServer()

	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32"), netip.MustParsePrefix("::1/128")}, settings.TrustedProxies)
}
