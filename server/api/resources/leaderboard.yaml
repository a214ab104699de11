paths:
  /leaderboard:
    get:
      operationId: getLeaderboard
      summary: The top 100 by stamp, badge and referral points. A tie goes to the earlier score.
      tags: [leaderboard]
      parameters:
        - name: period
          in: query
          description: month, the default, is the current calendar month in Central time.
          schema: { $ref: '#/components/schemas/LeaderboardPeriod' }
      responses:
        '200':
          description: The ranking.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Leaderboard' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    LeaderboardPeriod: { type: string, enum: [month, all] }
    Leaderboard:
      type: object
      required: [items, currentUser]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/LeaderboardEntry' }
        currentUser: { $ref: '#/components/schemas/OwnRank' }
    LeaderboardEntry:
      type: object
      required: [rank, displayName, points, isCurrentUser]
      properties:
        rank: { type: integer }
        displayName: { type: string }
        avatarUrl: { type: string }
        points: { type: integer }
        isCurrentUser: { type: boolean }
    OwnRank:
      type: object
      required: [points, isHidden]
      properties:
        rank: { type: integer, description: Absent when the caller is hidden or has no points in the period. }
        points: { type: integer }
        isHidden: { type: boolean, description: By the caller's setting or an admin's exclusion. }
