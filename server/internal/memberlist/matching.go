package memberlist

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
)

var genericNameWords = regexp.MustCompile(`(?i)\b(the|craft|brewing|brewery|brewhouse|brewpub|beer|ales|works|taproom|company|co|llc|inc)\b`)

// directoryIndex finds the brewery that a row refers to or resembles.
type directoryIndex struct {
	membersByID       map[uuid.UUID]Member
	membersByIdentity map[string]Member
	namesBySimilarity map[string]string
}

func newDirectoryIndex() directoryIndex {
	return directoryIndex{membersByID: map[uuid.UUID]Member{}, membersByIdentity: map[string]Member{}, namesBySimilarity: map[string]string{}}
}

func (index directoryIndex) addMember(member Member) {
	index.membersByID[member.ID] = member
	index.membersByIdentity[buildIdentityKey(member.Name, member.Address, member.City)] = member
	for _, key := range buildSimilarityKeys(member) {
		index.namesBySimilarity[key] = member.Name
	}
}

// findMember matches on the ID, and then on the name and address.
func (index directoryIndex) findMember(values map[string]string) (Member, bool) {
	if member, isFound := index.membersByID[parseID(values)]; isFound {
		return member, true
	}
	member, isFound := index.membersByIdentity[buildIdentityKey(values["name"], values["address"], values["city"])]
	return member, isFound
}

// findSimilarName returns the name of a brewery in the same city with a like name or the same address.
func (index directoryIndex) findSimilarName(member Member) string {
	for _, key := range buildSimilarityKeys(member) {
		if name, isFound := index.namesBySimilarity[key]; isFound {
			return name
		}
	}
	return ""
}

// parseID returns uuid.Nil for an ID that is blank or of another system.
func parseID(values map[string]string) uuid.UUID {
	id, err := uuid.Parse(values["id"])
	if err != nil {
		return uuid.Nil
	}
	return id
}

// buildIdentityKey uses the city for a brewery without an address, to tell its locations apart.
func buildIdentityKey(name, address, city string) string {
	return normalizeText(name) + "\n" + normalizeText(cmp.Or(address, city))
}

func buildSimilarityKeys(member Member) []string {
	city := normalizeText(member.City)
	keys := []string{
		city + " name " + normalizeText(genericNameWords.ReplaceAllString(member.Name, "")),
		city + " address " + normalizeText(member.Address),
	}
	return slices.DeleteFunc(keys, func(key string) bool { return strings.HasSuffix(key, " ") })
}
